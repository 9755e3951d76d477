export const status = {
  title: "Status",
  battery: "12 V battery",
  interior: "Interior",
  stale: "stale",
  low: "low",
  hot: "hot",
  now: "now",
  yesterdayAt: "yesterday {{time}}",
  notReported: "Your car isn’t reporting this.",
  chartHint:
    "Charts fill in while your phone is in range of the car. Touch one to read it.",
  summary: {
    empty: "{{label}}, last 24 hours: no readings",
    constant: "{{label}}, last 24 hours: {{value}}",
    range: "{{label}}, last 24 hours: from {{min}} to {{max}}",
    changes_one: "{{label}}, last 24 hours: changed once, {{time}}",
    changes_other:
      "{{label}}, last 24 hours: changed {{count}} times, most recently {{time}}",
    withLimit: "{{summary}}. Alert limit {{limit}}",
  },
  empty: {
    title: "No readings yet",
    body: "Go near your car. Its readings appear as soon as it connects.",
  },
  loadFailed: "Couldn’t load the charts",
} as const;
