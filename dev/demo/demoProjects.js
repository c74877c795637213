/**
 * The demo account's projects. Positions are `[x, y]` pixels of the preview imagery, in its repetition near `town`.
 * `flownDaysAgo` lists the runs of a survey, oldest first. `isPaused` stops its last run after one battery, and
 * `hasNextRun` adds one that is ready to fly.
 */
export const DEMO_PROJECTS = [
  {
    name: "Depot roof",
    jobType: "objectModel",
    siteLabel: "Bristol, United Kingdom",
    town: { lat: 51.455, lon: -2.597 },
    highestGroundM: 14,
    notes: "Model of the south warehouse for the roof replacement tender.",
    surveys: [
      {
        name: "South warehouse",
        center: [1642, 2920],
        plan: { radiusM: 70, objectHeightM: 14 },
        flownDaysAgo: [118, 39],
      },
    ],
  },
  {
    name: "Hillcrest solar farm",
    jobType: "topographic",
    siteLabel: "Oxford, United Kingdom",
    town: { lat: 51.752, lon: -1.256 },
    highestGroundM: 3,
    notes: "As-built survey. Ask the control room to unlock the west gate.",
    surveys: [
      {
        name: "Array",
        boundary: [
          [2620, 670],
          [3085, 635],
          [3140, 1060],
          [2680, 1090],
        ],
        flownDaysAgo: [],
        hasNextRun: true,
      },
    ],
  },
  {
    name: "Elm Road housing",
    jobType: "topographic",
    siteLabel: "Swindon, United Kingdom",
    town: { lat: 51.558, lon: -1.781 },
    highestGroundM: 10,
    notes: "Drainage study. Residents have been told by letter.",
    surveys: [
      {
        name: "Estate",
        boundary: [
          [590, 1440],
          [1090, 1480],
          [1150, 980],
          [2130, 1010],
          [2090, 1500],
          [1610, 1480],
          [1530, 1950],
          [520, 1945],
        ],
        plan: { droneModelId: "matrice4E" },
        flownDaysAgo: [171, 96, 23],
      },
    ],
  },
  {
    name: "North quarry stockpiles",
    jobType: "volume",
    siteLabel: "Leicester, United Kingdom",
    town: { lat: 52.639, lon: -1.132 },
    highestGroundM: 9,
    notes: "Month-end stock count. Loaders stop from 12:00 to 12:30.",
    surveys: [
      {
        name: "Stockpiles",
        boundary: [
          [2010, 2110],
          [2330, 2125],
          [2320, 2260],
          [2210, 2340],
          [1985, 2320],
        ],
        flownDaysAgo: [189, 158, 128, 97, 66, 36, 6],
        hasNextRun: true,
      },
    ],
  },
  {
    name: "Riverside Logistics Park",
    jobType: "constructionProgress",
    siteLabel: "Reading, United Kingdom",
    town: { lat: 51.456, lon: -0.971 },
    highestGroundM: 8,
    notes: "Progress record for the client. Take off from the car park by the site office.",
    surveys: [
      {
        name: "Excavation",
        boundary: [
          [2150, 1810],
          [2385, 1835],
          [2365, 2040],
          [2130, 2020],
        ],
        plan: { mode: "grid", gimbalPitchDeg: -90, altitudeM: 45 },
        flownDaysAgo: [143, 74, 15],
      },
      {
        name: "Whole site",
        boundary: [
          [1695, 1695],
          [2487, 1823],
          [2434, 2243],
          [2247, 2374],
          [1609, 2273],
        ],
        plan: { altitudeM: 50, speedMs: 4 },
        flownDaysAgo: [120, 57, 1],
        isPaused: true,
      },
    ],
  },
];
