<!-- assets/logo.svg at 96 dp, centered in the 288 dp canvas of Android 12's splash screen. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="48" android:translateY="48">
        <path
            android:fillColor="@color/primary"
            android:pathData="M12,0h24a12,12 0,0 1,12 12v24a12,12 0,0 1,-12 12h-24a12,12 0,0 1,-12 -12v-24a12,12 0,0 1,12 -12z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M12,11h24a3,3 0,0 1,0 6h-24a3,3 0,0 1,0 -6z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M17,19.5h14V38l-3.5,-2.6L24,38l-3.5,-2.6L17,38zM21,23.5h6a1,1 0,0 1,0 2h-6a1,1 0,0 1,0 -2zM21,28h6a1,1 0,0 1,0 2h-6a1,1 0,0 1,0 -2z" />
    </group>
</vector>
