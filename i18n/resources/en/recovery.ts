export const recovery = {
  render: {
    title: "Something went wrong",
    body: "Fobless couldn’t show this screen. Your cars and keys are safe. If it keeps happening, restart the app.",
  },
  database: {
    title: "Couldn’t open your garage",
    body: "Fobless can’t read its data, so it can’t be your key just now. Check that your phone has free space, then try again.",
    retryFailed: {
      title: "Still can’t open your garage",
      body: "Restart your phone or update Fobless before you erase anything.",
    },
    resetFailed: {
      title: "Couldn’t start again",
      body: "Free some space and restart your phone.",
    },
    reset: {
      action: "Erase and start again",
      title: "Erase all your cars?",
      body: "This erases every car on this phone, with its key, settings, readings, alerts, activity and parked position. It can’t be undone. To pair again you’ll need another key and the code on each module.",
      confirm: "Erase all cars",
    },
  },
} as const;
