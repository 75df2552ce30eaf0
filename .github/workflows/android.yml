# Builds one release APK for each ARM type. docs/phone-build.md lists its variables and secrets.
name: Android

on:
  workflow_dispatch:
  push:
    tags: ['v*']

permissions:
  contents: read

jobs:
  release:
    runs-on: ubuntu-24.04
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v5
        with:
          persist-credentials: false
      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
          cache: gradle

      - name: Install the SDK's parts
        run: |
          "$ANDROID_HOME/cmdline-tools/latest/bin/sdkmanager" \
            'platforms;android-34' 'platforms;android-36' 'build-tools;36.0.0' 'ndk;27.1.12297006'

      - run: npm ci --ignore-scripts

      - name: Build
        working-directory: app/android
        env:
          FIELD_BUILD_NUMBER: ${{ github.run_number }}
          FIELD_SERVER_URL: ${{ vars.FIELD_SERVER_URL }}
          FIELD_SENTRY_DSN: ${{ vars.FIELD_SENTRY_DSN }}
          FIELD_MAPS_API_KEY: ${{ secrets.FIELD_MAPS_API_KEY }}
          FIELD_KEYSTORE_BASE64: ${{ secrets.FIELD_KEYSTORE_BASE64 }}
          FIELD_KEYSTORE_PASSWORD: ${{ secrets.FIELD_KEYSTORE_PASSWORD }}
          FIELD_KEY_ALIAS: ${{ secrets.FIELD_KEY_ALIAS }}
          FIELD_KEY_PASSWORD: ${{ secrets.FIELD_KEY_PASSWORD }}
        run: |
          if [ -n "$FIELD_KEYSTORE_BASE64" ]; then
            export FIELD_KEYSTORE="$RUNNER_TEMP/release.keystore"
            base64 --decode <<<"$FIELD_KEYSTORE_BASE64" >"$FIELD_KEYSTORE"
          else
            echo '::warning::No keystore is set, so the APKs are unsigned and will not install.'
          fi
          ./gradlew --no-daemon :app:assembleRelease

      - uses: actions/upload-artifact@v5
        with:
          name: apks
          path: app/android/app/build/outputs/apk/release/*.apk
          if-no-files-found: error
      - uses: actions/upload-artifact@v5
        with:
          name: source-map
          path: app/android/app/build/generated/**/index.android.bundle*
          if-no-files-found: error
