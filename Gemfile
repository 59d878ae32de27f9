source 'https://rubygems.org'

ruby '>= 2.6.10'

# The exclusions are versions that break React Native's build.
gem 'cocoapods', '>= 1.13', '!= 1.15.0', '!= 1.15.1'
gem 'activesupport', '>= 6.1.7.5', '!= 7.1.0'
gem 'concurrent-ruby', '< 1.3.4'
# 1.23 is the first version that reads a project with a local Swift package.
gem 'xcodeproj', '>= 1.23.0', '< 1.26.0'

# Removed from the standard library in Ruby 3.4.
gem 'bigdecimal'
gem 'logger'
gem 'benchmark'
gem 'mutex_m'
gem 'nkf'
