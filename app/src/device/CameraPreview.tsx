import {useImperativeHandle, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {Camera, CameraType, type CameraApi} from 'react-native-camera-kit';
import {CAPTURE_DEADLINE_MS, type CameraPreviewProps, SCAN_INTERVAL_MS} from './camera.types';
import {nullAfter} from './nullAfter';
import {pickedFileAt} from './pickedFiles';

async function takePhoto(camera: CameraApi | null) {
  const photo = await camera?.capture();
  return photo ? pickedFileAt(photo.uri, photo.name, 'image/jpeg') : null;
}

export function CameraPreview({
  ref,
  accessibilityLabel,
  onCode,
  onError,
  style,
}: CameraPreviewProps) {
  const camera = useRef<CameraApi>(null);
  useImperativeHandle(ref, () => ({
    // On Android the library never answers when the camera is not ready.
    capture: () => nullAfter(CAPTURE_DEADLINE_MS, takePhoto(camera.current)),
  }));

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      style={style}>
      <Camera
        ref={camera}
        cameraType={CameraType.Back}
        flashMode="auto"
        resizeMode="cover"
        scanBarcode={!!onCode}
        scanThrottleDelay={SCAN_INTERVAL_MS}
        onReadCode={({nativeEvent}) => onCode?.(nativeEvent.codeStringValue ?? '')}
        onError={() => onError()}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
