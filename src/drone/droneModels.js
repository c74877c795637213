/**
 * @typedef {object} DroneModel
 * @property {string} id
 * @property {string} name
 * @property {number} sensorWidthMm
 * @property {number} focalMm
 * @property {number} imageWidthPx
 * @property {number} imageHeightPx
 * @property {number} maxSpeedMs Limit in a waypoint mission, not the airframe's top speed.
 * @property {number} flightMinutes Windless endurance from 100% to 0%.
 * @property {number} minShutterIntervalS
 * @property {boolean} hasMechanicalShutter
 * @property {number} photoSizeMb Estimated size of one JPEG.
 * @property {"sdk" | "litchi"} flightMethod "sdk": Mobile SDK v5 or a WPML export. "litchi": Litchi export only.
 */

const ONE_INCH_CAMERA = {
  sensorWidthMm: 13.2,
  focalMm: 8.8,
  imageWidthPx: 5472,
  imageHeightPx: 3648,
  hasMechanicalShutter: true,
  photoSizeMb: 8,
};

const FOUR_THIRDS_CAMERA = {
  sensorWidthMm: 17.4,
  focalMm: 12.29,
  imageWidthPx: 5280,
  imageHeightPx: 3956,
  hasMechanicalShutter: true,
  photoSizeMb: 10,
};

/** @type {DroneModel[]} */
export const DRONE_MODELS = [
  {
    id: "phantom4Pro",
    name: "Phantom 4 Pro",
    ...ONE_INCH_CAMERA,
    maxSpeedMs: 15,
    flightMinutes: 30,
    minShutterIntervalS: 2,
    flightMethod: "litchi",
  },
  {
    id: "phantom4Rtk",
    name: "Phantom 4 RTK",
    ...ONE_INCH_CAMERA,
    maxSpeedMs: 13.8,
    flightMinutes: 30,
    minShutterIntervalS: 2.5,
    flightMethod: "litchi",
  },
  {
    id: "mavic3Enterprise",
    name: "Mavic 3 Enterprise",
    ...FOUR_THIRDS_CAMERA,
    maxSpeedMs: 15,
    flightMinutes: 45,
    minShutterIntervalS: 0.7,
    flightMethod: "sdk",
  },
  {
    id: "mavic3Multispectral",
    name: "Mavic 3 Multispectral",
    ...FOUR_THIRDS_CAMERA,
    maxSpeedMs: 15,
    flightMinutes: 43,
    minShutterIntervalS: 2,
    flightMethod: "sdk",
  },
  {
    id: "matrice4E",
    name: "Matrice 4E",
    ...FOUR_THIRDS_CAMERA,
    maxSpeedMs: 15,
    flightMinutes: 49,
    minShutterIntervalS: 0.5,
    flightMethod: "sdk",
  },
  {
    id: "matrice30",
    name: "Matrice 30",
    sensorWidthMm: 6.4,
    focalMm: 4.4,
    imageWidthPx: 4000,
    imageHeightPx: 3000,
    hasMechanicalShutter: false,
    photoSizeMb: 5,
    maxSpeedMs: 15,
    flightMinutes: 41,
    minShutterIntervalS: 2,
    flightMethod: "sdk",
  },
  {
    id: "matrice350RtkP1",
    name: "Matrice 350 RTK + P1",
    sensorWidthMm: 35.9,
    focalMm: 35,
    imageWidthPx: 8192,
    imageHeightPx: 5460,
    hasMechanicalShutter: true,
    photoSizeMb: 20,
    maxSpeedMs: 15,
    flightMinutes: 43,
    minShutterIntervalS: 0.7,
    flightMethod: "sdk",
  },
  {
    id: "mini4Pro",
    name: "Mini 4 Pro",
    sensorWidthMm: 9.6,
    focalMm: 6.72,
    imageWidthPx: 4032,
    imageHeightPx: 3024,
    hasMechanicalShutter: false,
    photoSizeMb: 6,
    maxSpeedMs: 12,
    flightMinutes: 34,
    minShutterIntervalS: 2.5,
    flightMethod: "sdk",
  },
];

export const DEFAULT_DRONE_MODEL_ID = "mavic3Enterprise";

/** Returns the model with `droneModelId`, or undefined when it is not supported. */
export function findDroneModel(droneModelId) {
  return DRONE_MODELS.find((droneModel) => droneModel.id === droneModelId);
}
