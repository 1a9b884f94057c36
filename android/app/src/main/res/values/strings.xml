<resources>
    <string name="app_name">Tubito</string>
</resources>
