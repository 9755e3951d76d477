/** Entry `n` takes `PRAGMA user_version` from `n` to `n + 1`. Never edit a released entry. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE vehicles (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    fuelType TEXT NOT NULL,
    plate TEXT,
    paint TEXT NOT NULL,
    moduleId TEXT NOT NULL UNIQUE,
    keyRef TEXT NOT NULL UNIQUE,
    txCounter INTEGER NOT NULL DEFAULT 0,
    rxCounter INTEGER NOT NULL DEFAULT 0,
    proximityEnabled INTEGER NOT NULL,
    unlockRssi INTEGER NOT NULL,
    lockRssi INTEGER NOT NULL,
    exclusionLat REAL,
    exclusionLng REAL,
    createdAt INTEGER NOT NULL,
    lastSeenAt INTEGER,
    linkLostAt INTEGER,
    isActive INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE vehicleStates (
    vehicleId TEXT PRIMARY KEY NOT NULL REFERENCES vehicles ON DELETE CASCADE,
    locked INTEGER NOT NULL,
    engineOn INTEGER NOT NULL,
    lightsOn INTEGER NOT NULL,
    doorsOpen INTEGER NOT NULL,
    climateOn INTEGER NOT NULL,
    targetTempC REAL NOT NULL,
    fanLevel INTEGER NOT NULL,
    acOn INTEGER NOT NULL,
    batteryV REAL NOT NULL,
    interiorTempC REAL NOT NULL,
    fuelOrChargePct INTEGER,
    autoLockEnabled INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );

  CREATE TABLE readings (
    id INTEGER PRIMARY KEY,
    vehicleId TEXT NOT NULL REFERENCES vehicles ON DELETE CASCADE,
    kind TEXT NOT NULL,
    value REAL NOT NULL,
    at INTEGER NOT NULL
  );
  CREATE UNIQUE INDEX readingsBySeries ON readings (vehicleId, kind, at, value);
  CREATE INDEX readingsByTime ON readings (at);

  CREATE TABLE alertRules (
    vehicleId TEXT NOT NULL REFERENCES vehicles ON DELETE CASCADE,
    kind TEXT NOT NULL,
    threshold REAL,
    enabled INTEGER NOT NULL,
    hasFired INTEGER NOT NULL,
    PRIMARY KEY (vehicleId, kind)
  );

  CREATE TABLE alerts (
    id TEXT PRIMARY KEY NOT NULL,
    vehicleId TEXT NOT NULL REFERENCES vehicles ON DELETE CASCADE,
    kind TEXT NOT NULL,
    value REAL,
    threshold REAL,
    cause TEXT,
    at INTEGER NOT NULL,
    read INTEGER NOT NULL,
    isScheduled INTEGER NOT NULL
  );
  CREATE INDEX alertsByTime ON alerts (isScheduled, at);
  CREATE INDEX alertsByReadState ON alerts (isScheduled, read);

  CREATE TABLE parkedLocations (
    vehicleId TEXT PRIMARY KEY NOT NULL REFERENCES vehicles ON DELETE CASCADE,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    accuracyM REAL NOT NULL,
    at INTEGER NOT NULL,
    "trigger" TEXT NOT NULL,
    mayHaveMoved INTEGER NOT NULL,
    note TEXT NOT NULL,
    isNoteOutdated INTEGER NOT NULL
  );

  CREATE TABLE commandLog (
    id TEXT PRIMARY KEY NOT NULL,
    vehicleId TEXT NOT NULL REFERENCES vehicles ON DELETE CASCADE,
    command TEXT NOT NULL,
    source TEXT NOT NULL,
    seq INTEGER NOT NULL,
    status TEXT NOT NULL,
    errorCode TEXT,
    sentAt INTEGER NOT NULL,
    ackAt INTEGER
  );
  CREATE INDEX commandLogByTime ON commandLog (vehicleId, sentAt);
  CREATE INDEX commandLogPending ON commandLog (status) WHERE status = 'pending';
  `,
];
