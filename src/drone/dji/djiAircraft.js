const WIDE_LENS = { lens: "CAMERA_LENS_WIDE", streamSource: "WIDE_CAMERA" };

/**
 * The supported aircraft by the SDK's names. `productType` is only a series, so `cameraType` decides the model.
 * `lens` and `streamSource` select the mapping camera of a multi-lens payload.
 */
export const DJI_AIRCRAFT = [
  { droneModelId: "mavic3Enterprise", productType: "DJI_MAVIC_3_ENTERPRISE_SERIES", cameraType: "M3E", ...WIDE_LENS },
  {
    droneModelId: "mavic3Multispectral",
    productType: "DJI_MAVIC_3_ENTERPRISE_SERIES",
    cameraType: "M3M",
    lens: "CAMERA_LENS_RGB",
    streamSource: "RGB_CAMERA",
  },
  { droneModelId: "matrice4E", productType: "DJI_MATRICE_4_SERIES", cameraType: "M4E", ...WIDE_LENS },
  { droneModelId: "matrice30", productType: "M30_SERIES", cameraType: "M30", ...WIDE_LENS },
  { droneModelId: "matrice350RtkP1", productType: "M350_RTK", cameraType: "ZENMUSE_P1", isLimitedToOneWayline: true },
  { droneModelId: "mini4Pro", productType: "DJI_MINI_4_PRO", cameraType: "DJI_MINI_4_PRO" },
];
