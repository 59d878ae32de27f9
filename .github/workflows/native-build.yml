name: Native build

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: ${{ github.workflow }}-${{ github.ref }}
  cancel-in-progress: true

jobs:
  apple:
    name: ${{ matrix.platform }}
    runs-on: macos-26
    timeout-minutes: 90
    strategy:
      fail-fast: false
      matrix:
        include:
          - {scheme: Watch2FA, platform: iOS}
          - {scheme: WatchApp, platform: watchOS}
    steps:
      - uses: actions/checkout@v5
        with:
          persist-credentials: false
      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true
      - run: npm ci
      - run: bundle exec pod install
        working-directory: ios
      # No -sdk option: it would also apply to the watch app that the phone app embeds.
      - name: Build without signing
        run: >-
          xcodebuild build -quiet
          -workspace ios/Watch2FA.xcworkspace
          -scheme '${{ matrix.scheme }}'
          -configuration Release
          -destination 'generic/platform=${{ matrix.platform }}'
          CODE_SIGNING_ALLOWED=NO

  android:
    name: Android
    runs-on: ubuntu-24.04
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
        with:
          persist-credentials: false
      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - run: npm ci
      - name: Build without signing
        run: ./gradlew :app:assembleRelease -PreactNativeArchitectures=arm64-v8a
        working-directory: android
      - name: Check the merged release manifest
        run: |
          export PATH="$ANDROID_HOME/cmdline-tools/latest/bin:$PATH"
          .github/scripts/check-release-apk android/app/build/outputs/apk/release/app-release-unsigned.apk
