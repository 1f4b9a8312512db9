<resources>
    <string name="app_name">Tercet</string>
</resources>
