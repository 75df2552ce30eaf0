<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.9" android:scaleY="0.9">
        <path android:fillColor="#10B981"
            android:pathData="M53,58C41,59 32,52 32,40C44,39 53,46 53,58ZM55,52C54,39 63,31 77,31C78,44 69,53 55,52Z" />
        <path android:strokeColor="#10B981" android:strokeWidth="4" android:strokeLineCap="round"
            android:pathData="M54,76L54,58C54,52 57,47 63,43M54,62C52,57 49,53 44,50M43,76L65,76" />
    </group>
</vector>
