<resources>
    <string name="app_name">Watch2FA</string>
</resources>
