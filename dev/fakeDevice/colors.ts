/** Colours of what the fakes draw in place of the camera image and the map tiles. */
export const fakeColors = {
  camera: ['#5C4A39', '#2A211A'],
  cameraWithTorch: ['#B39A78', '#5C4A39'],
  userPosition: '#2F7CF6',
  lightMap: { land: '#ECE7DC', park: '#D3E4C3', water: '#B9D8E8', road: '#FFFFFF' },
  darkMap: { land: '#26221E', park: '#243226', water: '#1C303D', road: '#3D362F' },
} as const;
