<resources>
    <string name="app_name">Dockluck</string>
</resources>
