import {proxy, useSnapshot} from 'valtio';

const cameraState = proxy<{imageUrl: string | null}>({imageUrl: null});

export function showCameraImage(image: Blob): void {
  cameraState.imageUrl = URL.createObjectURL(image);
}

/** What the stand-in camera sees: the image last chosen in the panel. */
export function CameraPicture() {
  const {imageUrl} = useSnapshot(cameraState);
  const background =
    imageUrl === null
      ? 'radial-gradient(#3d4a47, #151b1a)'
      : `url(${JSON.stringify(imageUrl)}) center / cover`;
  return <div style={{height: '100%', background}} />;
}
