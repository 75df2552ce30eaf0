<?xml version="1.0" encoding="utf-8"?>
<!-- Debug builds also reach Metro and a demo on the developer's machine, at any address. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true" />
</network-security-config>
