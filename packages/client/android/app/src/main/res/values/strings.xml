<resources>
    <string name="app_name">DjBeatMaking</string>
</resources>
