export const appSettings = {
  title: "App settings",
  unreadable: {
    title: "Couldn’t read your settings",
    body: "These are the defaults.",
    retryFailed: {
      title: "Still can’t read your settings",
      body: "Restart your phone, then open Fobless again.",
    },
  },
  notifications: {
    title: "Notifications",
    refused: "Permission needed",
    refusedDetail: "You’ll only see alerts in the app",
    fix: "Fix notifications",
  },
  units: "Units",
  privacy: "Privacy and security",
  confirmStart: {
    title: "Confirm engine start",
    subtitle: "With your face, finger or passcode",
    refusals: {
      unavailable: {
        title: "This phone has no passcode",
        body: "Set one in your phone’s Settings app, then try again.",
      },
      failed: {
        title: "Couldn’t confirm it’s you",
        body: "“Confirm engine start” stays on. Try again.",
      },
      cancelled: {
        title: "“Confirm engine start” stays on",
        body: "Confirm it’s you to turn it off.",
      },
    },
  },
  diagnostics: {
    title: "Share diagnostics",
    subtitle: "Crash reports only. Never your key, plate or position.",
  },
  about: {
    title: "About",
    appName: "Fobless",
    version: "Fobless, version {{version}}",
  },
  data: {
    title: "How your data is kept",
    introduction:
      "Fobless has no account and no server. Your phone talks straight to your car over encrypted Bluetooth.",
    stored: "On this phone",
    shared: "What leaves this phone",
    keys: {
      title: "Your car keys",
      body: "Kept in this phone’s secure storage. They never move to another phone, even in a backup. Unpairing or deleting a car erases its key.",
    },
    history: {
      title: "Your cars and their history",
      body: "Details, alerts and activity stay in the app’s database until you delete the car. Readings are erased after {{retentionDays}} days. Your app settings are saved separately.",
    },
    positions: {
      title: "Positions",
      body: "Only where each car was last parked, with your note, and the spot you chose for “Don’t unlock at home”. Your journeys aren’t recorded.",
    },
    backups: {
      title: "Your iPhone’s backup",
      body: "If you back up this iPhone, the backup includes your cars, their history and the saved positions.",
    },
    maps: {
      title: "Google Maps",
      body: "To draw the map on Locate, Google receives the area on screen, your IP address and details of your phone and how the map is used.",
    },
    otherApps: {
      title: "Apps you choose",
      body: "“Find my car” passes the parked position to your maps app. “Share position” sends it, with the car’s name, where you choose.",
    },
    diagnostics: {
      title: "Sentry",
      body: "Only with “Share diagnostics” on. After an error, Sentry receives its technical details, the app’s version, recent link and command events, and your IP address. Keys, codes, car names, plates, notes and positions are removed first.",
    },
  },
} as const;
