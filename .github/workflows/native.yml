name: Native builds

# Slow, and macOS minutes are dear, so it runs for a version tag or on request.
on:
  workflow_dispatch:
  push:
    tags: ['v*']

permissions:
  contents: read

env:
  EXPO_NO_TELEMETRY: '1'

jobs:
  android:
    runs-on: ubuntu-latest
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 20
          cache: npm
      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17
      - run: npm ci
      - run: npx expo prebuild --platform android --no-install
        working-directory: app
      - name: Compile for 64-bit phones
        run: ./gradlew :app:assembleRelease -PreactNativeArchitectures=arm64-v8a
        working-directory: app/android
      - uses: actions/upload-artifact@v4
        with:
          name: morning-board-android
          path: app/android/app/build/outputs/apk/release/app-release.apk
          if-no-files-found: error

  ios:
    runs-on: macos-26
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 20
          cache: npm
      - run: npm ci
      - run: npx expo prebuild --platform ios --no-install
        working-directory: app
      - run: pod install
        working-directory: app/ios
      - name: Compile without signing
        run: >-
          xcodebuild build -quiet -workspace MorningBoard.xcworkspace -scheme MorningBoard
          -configuration Release -destination generic/platform=iOS -derivedDataPath build/derived
          CODE_SIGNING_ALLOWED=NO
        working-directory: app/ios
      - name: Check that the built app allows no cleartext
        run: |
          plist=build/derived/Build/Products/Release-iphoneos/MorningBoard.app/Info.plist
          test "$(plutil -extract NSAppTransportSecurity.NSAllowsLocalNetworking raw "$plist")" = false
        working-directory: app/ios
