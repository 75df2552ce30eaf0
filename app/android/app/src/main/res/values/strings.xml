<resources>
    <string name="app_name">Loan Officer Field</string>
</resources>
