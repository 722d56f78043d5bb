<!-- The glyph of assets/logo.svg. Its lines are cut out, so it is also the monochrome layer. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="76"
    android:viewportHeight="76">
    <group android:translateX="14" android:translateY="14">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M12,11h24a3,3 0,0 1,0 6h-24a3,3 0,0 1,0 -6z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M17,19.5h14V38l-3.5,-2.6L24,38l-3.5,-2.6L17,38zM21,23.5h6a1,1 0,0 1,0 2h-6a1,1 0,0 1,0 -2zM21,28h6a1,1 0,0 1,0 2h-6a1,1 0,0 1,0 -2z" />
    </group>
</vector>
