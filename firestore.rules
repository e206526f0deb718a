rules_version = '2';

// Whatever is not allowed here is denied. The shapes mirror the zod schemas in src/logic.
// Write one condition per line: test/rules/runMutations.ts loosens each line in turn.
service cloud.firestore {
  match /databases/{database}/documents {
    // An ID token outlives its account. get() fails, and so denies, when the user document is missing.
    function isAccountActive() {
      return !('deletionStartedAt' in get(/databases/$(database)/documents/users/$(request.auth.uid)).data);
    }

    // Reading each of `names` fails when one is missing, so only the extra fields need a check.
    function hasOnlyFields(value, names) {
      return value.keys().hasOnly(names);
    }

    function changesOnlyFields(names) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(names);
    }

    function hasServerTimestamp() {
      return request.resource.data.updatedAt == request.time;
    }

    function isText(value, maxLength) {
      return value is string
        && value.size() > 0
        && value.size() <= maxLength;
    }

    // size() counts UTF-16 code units, but a pattern counts code points, as the schemas do.
    function isName(value, maxLength) {
      return value.matches('(?s).{1,' + string(maxLength) + '}');
    }

    function isList(value, maxLength) {
      return value is list
        && value.size() <= maxLength;
    }

    // A comparison with NaN is false and one with another type fails, so both are denied.
    function isInRange(value, min, max) {
      return value >= min
        && value <= max;
    }

    function isIntegerInRange(value, min, max) {
      return value is int
        && isInRange(value, min, max);
    }

    function isMeasurement(value) {
      return isInRange(value, 0, 1000000000);
    }

    function isIsoDate(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]([.][0-9]{1,9})?Z');
    }

    function isLatLon(value) {
      return hasOnlyFields(value, ['lat', 'lon'])
        && isInRange(value.lat, -90, 90)
        && isInRange(value.lon, -180, 180);
    }

    function hasTimeRange(value) {
      return isMeasurement(value.startT)
        && isMeasurement(value.endT);
    }

    function isTrim(value) {
      return hasOnlyFields(value, ['startT', 'endT'])
        && hasTimeRange(value);
    }

    function isPeriod(value) {
      return hasOnlyFields(value, ['startT', 'endT', 'isRotated'])
        && hasTimeRange(value)
        && (value.isRotated == null || value.isRotated is bool);
    }

    function isPeriodList(value) {
      return isList(value, 2)
        && isPeriod(value[0])
        && isPeriod(value[value.size() - 1]);
    }

    function isThumbnail(value) {
      return hasOnlyFields(value, ['columnCount', 'rowCount', 'cells', 'pitchSize'])
        && isText(value.cells, 32768);
    }

    function isHeartRateHistogram(value) {
      return hasOnlyFields(value, ['minBpm', 'seconds'])
        && isList(value.seconds, 256);
    }

    // Rules cannot iterate over a list. The server ranks nothing from these values.
    function isSessionStats(stats) {
      return hasOnlyFields(stats, ['analysisVersion', 'inputKey', 'durationSec', 'distanceM', 'peakSpeedMps', 'sprintCount', 'sprints', 'isSprintCountReliable', 'centroid', 'isPitchSized', 'avgHr', 'maxHr', 'heartRateHistogram', 'deviceCalories', 'pitchId', 'zoneDistanceM', 'periods', 'thumbnail'])
        && stats.analysisVersion is int
        && stats.inputKey is string
        && isMeasurement(stats.durationSec)
        && isMeasurement(stats.distanceM)
        && isMeasurement(stats.peakSpeedMps)
        && stats.sprintCount is int
        && isList(stats.sprints, 3000)
        && stats.isSprintCountReliable is bool
        && (stats.centroid == null || isLatLon(stats.centroid))
        && stats.isPitchSized is bool
        && (stats.avgHr == null || stats.avgHr is int)
        && (stats.maxHr == null || stats.maxHr is int)
        && (stats.heartRateHistogram == null || isHeartRateHistogram(stats.heartRateHistogram))
        && (stats.deviceCalories == null || stats.deviceCalories is int)
        && (stats.pitchId == null || isText(stats.pitchId, 128))
        && (stats.zoneDistanceM == null || hasOnlyFields(stats.zoneDistanceM, ['def', 'mid', 'att']))
        && isList(stats.periods, 2)
        && (stats.thumbnail == null || isThumbnail(stats.thumbnail));
    }

    function hasValidSessionEdits(session) {
      return hasServerTimestamp()
        && (session.title == null || isName(session.title, 60))
        && (session.trim == null || isTrim(session.trim))
        && (session.periods == null || isPeriodList(session.periods))
        && isSessionStats(session.stats);
    }

    function isNewSession(session) {
      return hasOnlyFields(session, ['formatVersion', 'startedAt', 'endedAt', 'timeZone', 'source', 'title', 'trim', 'periods', 'stats', 'updatedAt'])
        && session.formatVersion == 1
        && isIsoDate(session.startedAt)
        && isIsoDate(session.endedAt)
        && isText(session.timeZone, 64)
        && session.source in ['watch', 'health', 'file']
        && hasValidSessionEdits(session);
    }

    function isPoints(points) {
      return hasOnlyFields(points, ['formatVersion', 'track'])
        && points.formatVersion == 1
        && isText(points.track, 1000000);
    }

    function isPitch(pitch) {
      return hasOnlyFields(pitch, ['corners', 'lengthM', 'widthM', 'venueId', 'mappedSessionIds', 'updatedAt'])
        && isList(pitch.corners, 4)
        && isLatLon(pitch.corners[0])
        && isLatLon(pitch.corners[1])
        && isLatLon(pitch.corners[2])
        && isLatLon(pitch.corners[3])
        && isInRange(pitch.lengthM, 40, 130)
        && isInRange(pitch.widthM, 25, 100)
        && (pitch.venueId == null || isText(pitch.venueId, 128))
        && isList(pitch.mappedSessionIds, 50);
    }

    function isRemovedPitch(pitch) {
      return hasOnlyFields(pitch, ['isRemoved', 'updatedAt'])
        && pitch.isRemoved == true;
    }

    function hasValidSettings(user) {
      return (user.displayName == null || isName(user.displayName, 30))
        && (user.birthYear == null || isIntegerInRange(user.birthYear, 1920, 2100))
        && (user.weightKg == null || isInRange(user.weightKg, 25, 250))
        && (user.maxHrOverride == null || isIntegerInRange(user.maxHrOverride, 120, 230))
        && user.units in ['km', 'mi']
        && isText(user.timeZone, 64);
    }

    match /users/{uid} {
      function isOwner() {
        return request.auth.uid == uid
          && isAccountActive();
      }

      function getPath(collectionName, id) {
        return /databases/$(database)/documents/users/$(uid)/$(collectionName)/$(id);
      }

      // The one request that an inactive account may make: it is how a phone learns of the deletion.
      allow get: if request.auth.uid == uid;
      allow update: if isOwner()
        && changesOnlyFields(['displayName', 'birthYear', 'weightKg', 'maxHrOverride', 'units', 'timeZone'])
        && hasValidSettings(request.resource.data);

      match /sessions/{sessionId} {
        allow read: if isOwner();
        allow create: if isOwner()
          && sessionId.matches('[A-Za-z0-9-]{1,128}')
          && isNewSession(request.resource.data)
          && existsAfter(getPath('points', sessionId))
          && !existsAfter(getPath('sessionTombstones', sessionId));
        allow update: if isOwner()
          && changesOnlyFields(['title', 'trim', 'periods', 'stats', 'updatedAt'])
          && hasValidSessionEdits(request.resource.data);
        allow delete: if isOwner()
          && !existsAfter(getPath('points', sessionId))
          && existsAfter(getPath('sessionTombstones', sessionId));
      }

      match /points/{sessionId} {
        allow read: if isOwner();
        allow create: if isOwner()
          && isPoints(request.resource.data)
          && existsAfter(getPath('sessions', sessionId));
        allow delete: if isOwner()
          && !existsAfter(getPath('sessions', sessionId));
      }

      match /sessionTombstones/{sessionId} {
        allow read: if isOwner();
        // An update is a repeated delete batch.
        allow create, update: if isOwner()
          && hasOnlyFields(request.resource.data, ['updatedAt'])
          && hasServerTimestamp()
          && !existsAfter(getPath('sessions', sessionId));
      }

      match /pitches/{pitchId} {
        allow read: if isOwner();
        // A removed pitch is overwritten, not deleted, so that other phones pull the removal.
        allow create, update: if isOwner()
          && hasServerTimestamp()
          && (isRemovedPitch(request.resource.data) || isPitch(request.resource.data));
      }

      match /venues/{venueId} {
        allow read: if isOwner();
        allow update: if isOwner()
          && changesOnlyFields(['name', 'updatedAt'])
          && hasServerTimestamp()
          && (request.resource.data.name == null || isName(request.resource.data.name, 60));
      }

      match /gameReads/{sessionId} {
        allow read: if isOwner();
      }

      match /monthlyStats/{month} {
        allow read: if isOwner();
      }
    }

    match /squads/{squadId} {
      function isMember() {
        return exists(/databases/$(database)/documents/squads/$(squadId)/members/$(request.auth.uid))
          && isAccountActive();
      }

      allow get: if isMember();

      match /members/{memberUid} {
        allow read: if isMember();
      }
    }
  }
}
