export const alerts = {
  title: "Alerts",
  markAllRead: "Mark all read",
  unread: "{{label}}, unread",
  empty: {
    title: "No alerts",
    body: "If anything about your car needs your attention, you’ll see it here.",
  },
  notificationsOff: {
    title: "Notifications are off",
    body: "Alerts still appear in this list.",
  },
  vehicleDeleted: {
    title: "That alert is gone",
    body: "Its car is no longer in your garage.",
  },
} as const;
