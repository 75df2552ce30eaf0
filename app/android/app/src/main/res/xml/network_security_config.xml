<?xml version="1.0" encoding="utf-8"?>
<!-- HTTPS only, except to the phone itself, where `adb reverse` puts a demo server. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="false">
        <!-- Android 7.0 lacks the root of Let's Encrypt. -->
        <trust-anchors>
            <certificates src="system" />
            <certificates src="@raw/isrg_root_x1" />
        </trust-anchors>
    </base-config>
    <domain-config cleartextTrafficPermitted="true">
        <domain includeSubdomains="false">localhost</domain>
        <domain includeSubdomains="false">127.0.0.1</domain>
    </domain-config>
</network-security-config>
