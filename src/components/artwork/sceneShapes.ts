/** The width of the scene's coordinate system. In every path, y = 0 is the waterline. */
export const SCENE_WIDTH = 390;

/** `corners` lists the top-left corner of each window as `x,y`, separated by spaces. */
function buildWindowsPath(corners: string): string {
  return corners
    .split(' ')
    .map((corner) => `M${corner}h1.8v2.6h-1.8Z`)
    .join('');
}

export const HILLS_PATH = 'M0 1V-44Q50 -58 104 -30T196 -8Q240 -10 286 -32T390 -46V1Z';

export const CLOUDS_PATH = 'M-20 -125H57M13 -118H65M339 -135H408M331 -128H369';

export const FAR_BUILDINGS_PATH =
  'M-4 1V-84.3h20V1ZM20 1V-108.3h16V1ZM23 -108v-7h10v7ZM25 -115L28 -138L31 -115Z' +
  'M42 1V-76.3h20V1ZM64 1V-62.3h15V1ZM64 -62v-9l15 9ZM84 1V-44.3h18V1ZM104 1V-33.3h14V1Z' +
  'M120 1V-23.3h16V1ZM256 1V-24.3h16V1ZM273 1V-36.3h15V1ZM290 1V-50.3h17V1Z' +
  'M293 -50v-5h3v-5h5v5h3v5ZM312 1V-66.3h18V1ZM335 1V-92.3h16V1ZM335 -92v-9l16 9Z' +
  'M356 1V-78.3h20V1ZM376 1V-112.3h18V1ZM379 -112v-5h3v-5h6v5h3v5Z';

export const MIDDLE_BUILDINGS_PATH =
  'M6 1V-70.3h22V1ZM9 -70v-5h3v-5h10v5h3v5ZM34 1V-56.3h18V1ZM56 1V-44.3h22V1Z' +
  'M58 -44a9 11 0 0 1 18 0ZM66.4 -54v-8h1.2v8ZM82 1V-30.3h14V1ZM98 1V-22.3h18V1Z' +
  'M276 1V-22.3h18V1ZM297 1V-34.3h20V1ZM297 -34L307 -42L317 -34ZM322 1V-52.3h18V1Z' +
  'M346 1V-72.3h20V1ZM349 -72v-7h14v7ZM353 -79L356 -102L359 -79ZM370 1V-58.3h22V1Z';

export const NEAR_BUILDINGS_PATH =
  'M-2 1V-50.3h22V1ZM20 1V-38.3h26V1ZM20 -38v-9l26 9ZM46 1V-30.3h19V1ZM65 1V-22.3h23V1Z' +
  'M65 -22L76.5 -30L88 -22ZM88 1V-16.3h16V1ZM286 1V-16.3h19V1ZM305 1V-24.3h24V1Z' +
  'M329 1V-32.3h22V1ZM329 -32L340 -40L351 -32ZM351 1V-42.3h24V1ZM354 -42v-5h3v-5h12v5h3v5Z' +
  'M375 1V-34.3h18V1Z';

export const MIDDLE_WINDOWS_PATH = buildWindowsPath(
  '9.5,-65 18.7,-47 18.7,-35 23.3,-29 23.3,-17 14.1,-11 18.7,-11 46.7,-51 46.7,-45 42.1,-39' +
    ' 42.1,-21 46.7,-21 42.1,-9 68.7,-39 68.7,-33 73.3,-33 73.3,-27 68.7,-21 68.7,-15 ' +
    '90.1,-25 90.1,-19 300.5,-29 305.1,-17 309.7,-17 300.5,-11 305.1,-11 325.5,-47 325.5,-35 ' +
    '358.7,-67 349.5,-61 354.1,-61 354.1,-49 358.7,-49 349.5,-43 354.1,-43 358.7,-43 ' +
    '354.1,-37 349.5,-31 354.1,-31 349.5,-25 349.5,-19 358.7,-13 354.1,-7 358.7,-7 382.7,-53 ' +
    '387.3,-53 378.1,-47 378.1,-29 382.7,-17 373.5,-11 387.3,-11',
);

export const NEAR_WINDOWS_PATH = buildWindowsPath(
  '1.5,-45 10.7,-45 1.5,-21 6.1,-15 6.1,-9 10.7,-9 37.3,-33 28.1,-9 49.5,-25 54.1,-25 ' +
    '58.7,-13 49.5,-7 96.1,-11 289.5,-11 313.1,-19 317.7,-13 308.5,-7 313.1,-7 332.5,-27 ' +
    '341.7,-27 341.7,-21 337.1,-15 341.7,-15 341.7,-9 359.1,-37 363.7,-37 359.1,-31 359.1,-19' +
    ' 363.7,-13 368.3,-13 368.3,-7 383.1,-29 378.5,-23 383.1,-11',
);

export const BRIDGE_PATH = `M96 1V-12H294V1${'h-2.5a8.5 9.5 0 0 0 -17 0h-2.5'.repeat(9)}Z`;

export const REFLECTIONS = [
  { path: 'M121 6H269', opacity: 0.5 },
  { path: 'M134 11H236', opacity: 0.42 },
  { path: 'M170 16H244', opacity: 0.32 },
  { path: 'M164 22H214', opacity: 0.24 },
  { path: 'M186 28H212M29 9H61M322 10H360', opacity: 0.16 },
  { path: 'M57 16H77M350 18H368', opacity: 0.1 },
];

/** `altitude` is a fraction of the height of the sky. */
export const STARS = [
  { x: 9, altitude: 0.91, radius: 0.9, opacity: 0.4 },
  { x: 14, altitude: 0.88, radius: 0.8, opacity: 0.4 },
  { x: 20, altitude: 0.77, radius: 0.6, opacity: 0.3 },
  { x: 20, altitude: 0.45, radius: 0.7, opacity: 0.7 },
  { x: 24, altitude: 0.73, radius: 0.5, opacity: 0.4 },
  { x: 28, altitude: 0.69, radius: 0.7, opacity: 0.3 },
  { x: 32, altitude: 0.7, radius: 0.5, opacity: 0.3 },
  { x: 36, altitude: 0.58, radius: 0.6, opacity: 0.5 },
  { x: 42, altitude: 0.9, radius: 0.6, opacity: 0.5 },
  { x: 42, altitude: 0.63, radius: 0.7, opacity: 0.7 },
  { x: 53, altitude: 0.69, radius: 0.6, opacity: 0.6 },
  { x: 62, altitude: 0.62, radius: 0.6, opacity: 0.8 },
  { x: 65, altitude: 0.93, radius: 0.5, opacity: 0.6 },
  { x: 86, altitude: 0.69, radius: 1.0, opacity: 0.6 },
  { x: 95, altitude: 0.92, radius: 1.0, opacity: 0.3 },
  { x: 110, altitude: 0.88, radius: 0.9, opacity: 0.4 },
  { x: 126, altitude: 0.91, radius: 0.7, opacity: 0.6 },
  { x: 163, altitude: 0.79, radius: 0.6, opacity: 0.5 },
  { x: 222, altitude: 0.87, radius: 0.7, opacity: 0.6 },
  { x: 255, altitude: 0.9, radius: 0.9, opacity: 0.6 },
  { x: 289, altitude: 0.71, radius: 0.6, opacity: 0.5 },
  { x: 311, altitude: 0.92, radius: 0.7, opacity: 0.5 },
  { x: 322, altitude: 0.57, radius: 0.8, opacity: 0.6 },
  { x: 359, altitude: 0.96, radius: 1.0, opacity: 0.3 },
  { x: 360, altitude: 0.64, radius: 0.8, opacity: 0.6 },
  { x: 361, altitude: 0.76, radius: 0.5, opacity: 0.8 },
  { x: 366, altitude: 0.48, radius: 0.6, opacity: 0.6 },
  { x: 376, altitude: 0.83, radius: 0.7, opacity: 0.4 },
  { x: 380, altitude: 0.62, radius: 0.7, opacity: 0.6 },
  { x: 382, altitude: 0.67, radius: 0.8, opacity: 0.4 },
];
