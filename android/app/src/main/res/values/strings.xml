<resources>
    <string name="app_name">Watch 2FA</string>
</resources>
