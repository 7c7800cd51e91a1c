<resources>
    <string name="app_name">GoingTwice</string>
</resources>
