/**
 * WPML identifiers by drone model id. `lens` selects the mapping camera of a multi-lens payload. DJI publishes no
 * values for the Mini 4 Pro; 68 without a payload is what DJI Fly writes.
 */
const WPML_AIRCRAFT = {
  mavic3Enterprise: { drone: 77, droneSubtype: 0, payload: 66, payloadSubtype: 0, lens: "wide", hasStartActions: true },
  // "visable" is DJI's spelling.
  mavic3Multispectral: {
    drone: 77,
    droneSubtype: 2,
    payload: 68,
    payloadSubtype: 0,
    lens: "visable",
    hasStartActions: true,
  },
  matrice4E: { drone: 99, droneSubtype: 0, payload: 88, payloadSubtype: 0, lens: "visable", hasStartActions: true },
  matrice30: { drone: 67, droneSubtype: 0, payload: 52, payloadSubtype: 0, lens: "wide", hasStartActions: true },
  // Payload subtype 1 is the 35 mm lens.
  matrice350RtkP1: { drone: 89, droneSubtype: 0, payload: 50, payloadSubtype: 1 },
  mini4Pro: { drone: 68, droneSubtype: 0 },
};

/** Returns the WPML identifiers of `droneModel`. Throws for a model that does not fly WPML. */
export function getWpmlAircraft(droneModel) {
  const aircraft = WPML_AIRCRAFT[droneModel.id];
  if (!aircraft) throw new RangeError(`Drone model "${droneModel.id}" has no WPML identifier; export a Litchi CSV.`);
  return aircraft;
}
