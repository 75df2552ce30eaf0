<!-- The same values as in src/components/theme.ts. -->
<resources>
    <color name="page">#F5F7FA</color>
    <color name="primary">#0066CC</color>
    <color name="slate">#1F2937</color>
</resources>
