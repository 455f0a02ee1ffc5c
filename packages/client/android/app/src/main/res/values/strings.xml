<resources>
    <string name="app_name">Dj Beat Making</string>
</resources>
