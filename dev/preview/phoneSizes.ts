interface Size {
  width: number;
  height: number;
}

export const LARGE_PHONE: Size = {width: 390, height: 844};
export const SMALL_PHONE: Size = {width: 360, height: 640};

export function rotateSize({width, height}: Size): Size {
  return {width: height, height: width};
}
