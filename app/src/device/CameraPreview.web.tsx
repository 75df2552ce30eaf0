import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';
import {CAPTURE_DEADLINE_MS, type CameraPreviewProps, SCAN_INTERVAL_MS} from './camera.types';
import {codeInFrame} from './codeReader.web';
import {randomFileName} from './fileNames';
import {nullAfter} from './nullAfter';
import {pickedFileOf} from './pickedFiles.web';

const BACK_CAMERA = {video: {facingMode: 'environment', width: {ideal: 1600}}};
const FILL = {position: 'absolute', width: '100%', height: '100%', objectFit: 'cover'} as const;

async function takePhoto(video: HTMLVideoElement | null) {
  if (!video) {
    return null;
  }
  if (video.readyState < video.HAVE_CURRENT_DATA) {
    await new Promise(resolve => video.addEventListener('loadeddata', resolve, {once: true}));
  }
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  const jpeg = await canvas.convertToBlob({type: 'image/jpeg'});
  return pickedFileOf(jpeg, randomFileName(jpeg.type));
}

export function CameraPreview({
  ref,
  accessibilityLabel,
  onCode,
  onError,
  style,
}: CameraPreviewProps) {
  const video = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);
  useImperativeHandle(ref, () => ({
    capture: () => nullAfter(CAPTURE_DEADLINE_MS, takePhoto(video.current)),
  }));

  useEffect(() => {
    let isShown = true;
    const opening = navigator.mediaDevices.getUserMedia(BACK_CAMERA).catch(() => null);
    void opening.then(stream => {
      if (isShown && video.current) {
        video.current.srcObject = stream;
      }
      if (isShown && !stream) {
        reportError();
      }
    });
    return () => {
      isShown = false;
      void opening.then(stream => stream?.getTracks().forEach(track => track.stop()));
    };
  }, []);

  const scanFrame = useEffectEvent(() => {
    const code = onCode && video.current && codeInFrame(video.current);
    if (code) onCode(code);
  });
  useEffect(() => {
    const timer = setInterval(() => scanFrame(), SCAN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View role="img" aria-label={accessibilityLabel} style={style}>
      <video ref={video} autoPlay muted playsInline style={FILL} />
    </View>
  );
}
