rules_version = '2';

// Anything that no rule allows is denied. Limits match domain/schemas/.
service cloud.firestore {
  match /databases/{database}/documents {

    // ---- Callers ----

    function getData(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function getCaller() {
      return getData('users', request.auth.uid);
    }

    function isMember() {
      return request.auth != null && getCaller().status == 'active';
    }

    function isMemberOf(programId) {
      return isMember() && getCaller().programId == programId;
    }

    function isCoordinatorOf(programId) {
      return isMemberOf(programId) && getCaller().role == 'coordinator';
    }

    function isCaller(userId) {
      return isMember() && request.auth.uid == userId;
    }

    function isEducatorOf(data) {
      return isMember()
        && ((getCaller().role == 'evaluator' && data.studentId in getCaller().studentIds)
          || isCoordinatorOf(data.programId));
    }

    function canReadStudentRecord() {
      return isCaller(resource.data.studentId) || isEducatorOf(resource.data);
    }

    // An idempotent write reads its document first, and a screen may watch one before it exists.
    function isMissingDocument() {
      return resource == null && isMember();
    }

    // ---- Fields ----

    function hasFields(data, names) {
      return data.keys().hasAll(names) && data.keys().hasOnly(names);
    }

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function keepsFields(names) {
      return resource == null || !getChangedFields().hasAny(names);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isRequiredText(value, maxLength) {
      return isText(value, maxLength) && value.trim().size() > 0;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}');
    }

    function isIdList(value, maxCount) {
      return value is list && value.size() <= maxCount
        && (value.size() == 0
          || (value.join(',') + ',').matches('([A-Za-z0-9][A-Za-z0-9_-]{0,199},)+'));
    }

    function isDate(value) {
      return value is string
        && value.matches('20[0-9]{2}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isNumberBetween(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isIntegerBetween(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isInProgram(collection, id, programId) {
      return isId(id) && getData(collection, id).programId == programId;
    }

    // ---- Members ----

    match /users/{userId} {
      allow get: if request.auth != null && request.auth.uid == userId;
      allow read: if isCoordinatorOf(resource.data.programId);
      allow read: if isMember() && request.auth.uid in resource.data.evaluatorIds;
      allow read: if isMember() && request.auth.uid in resource.data.studentIds;
      allow update: if isCaller(userId) && getChangedFields().hasOnly(['name'])
        && isRequiredText(request.resource.data.name, 100);
    }

    match /invites/{code} {
      allow read: if isCoordinatorOf(resource.data.programId);
    }

    match /auditEvents/{id} {
      allow read: if isCoordinatorOf(resource.data.programId);
    }

    // ---- Program setup ----

    function canWriteSetup(id) {
      return isId(id) && isCoordinatorOf(request.resource.data.programId)
        && keepsFields(['programId']);
    }

    match /programs/{programId} {
      function isValid(data) {
        return getChangedFields().hasOnly([
            'name', 'timeZone', 'terms', 'activityTypes', 'ageGroups', 'credentialTypes',
            'targetHours', 'holidays', 'lateThresholdMin', 'simulationLimitPercent',
            'dailyHourLimit', 'minElectiveSkills', 'allowsEvidencePhotos'])
          && isRequiredText(data.name, 100)
          && isRequiredText(data.timeZone, 64)
          && hasFields(data.terms, ['evaluator', 'rotation', 'patient'])
          && isRequiredText(data.terms.evaluator, 100)
          && isRequiredText(data.terms.rotation, 100)
          && isRequiredText(data.terms.patient, 100)
          && data.activityTypes is list && data.activityTypes.size() <= 50
          && data.activityTypes.join('').size() <= 5000
          && data.ageGroups is list && data.ageGroups.size() <= 7
          && data.credentialTypes is list && data.credentialTypes.size() <= 50
          && data.holidays is list && data.holidays.size() <= 500
          && data.holidays.join('').matches('(20[0-9]{2}-[0-9]{2}-[0-9]{2})*')
          && (data.targetHours == null || isNumberBetween(data.targetHours, 0, 10000))
          && isIntegerBetween(data.lateThresholdMin, 0, 240)
          && (data.simulationLimitPercent == null
            || isNumberBetween(data.simulationLimitPercent, 0, 100))
          && (data.dailyHourLimit == null || isNumberBetween(data.dailyHourLimit, 1, 24))
          && isIntegerBetween(data.minElectiveSkills, 0, 500)
          && data.allowsEvidencePhotos is bool;
      }
      allow get: if isMemberOf(programId);
      allow update: if isCoordinatorOf(programId) && isValid(request.resource.data);
    }

    match /cohorts/{id} {
      function isValid(data) {
        return hasFields(data,
            ['programId', 'name', 'startDate', 'endDate', 'targetHours', 'archived'])
          && isRequiredText(data.name, 100)
          && isDate(data.startDate) && isDate(data.endDate) && data.startDate <= data.endDate
          && (data.targetHours == null || isNumberBetween(data.targetHours, 0, 10000))
          && data.archived is bool;
      }
      allow get: if isMissingDocument();
      allow read: if isMemberOf(resource.data.programId);
      allow create, update: if canWriteSetup(id) && isValid(request.resource.data);
    }

    match /sites/{id} {
      function isValid(data) {
        return hasFields(data, [
            'programId', 'name', 'type', 'address', 'lat', 'lng', 'radiusM', 'timeZone', 'archived'])
          && isRequiredText(data.name, 100)
          && data.type in ['clinical', 'lab', 'simulation', 'classroom']
          && isText(data.address, 200)
          && isNumberBetween(data.lat, -90, 90) && isNumberBetween(data.lng, -180, 180)
          && isIntegerBetween(data.radiusM, 50, 500)
          && (data.timeZone == null || isRequiredText(data.timeZone, 64))
          && data.archived is bool;
      }
      allow get: if isMissingDocument();
      allow read: if isMemberOf(resource.data.programId);
      allow create, update: if canWriteSetup(id) && isValid(request.resource.data);
    }

    match /lectures/{id} {
      function isValid(data) {
        return hasFields(data, [
            'programId', 'title', 'cohortId', 'siteId', 'startsAt', 'endsAt', 'cancelled',
            'seriesId'])
          && isRequiredText(data.title, 120)
          && isInProgram('cohorts', data.cohortId, data.programId)
          && isInProgram('sites', data.siteId, data.programId)
          && data.startsAt is timestamp && data.endsAt is timestamp
          && data.startsAt < data.endsAt
          && data.endsAt <= data.startsAt + duration.value(16, 'h')
          && data.cancelled is bool
          && (data.seriesId == null || isId(data.seriesId));
      }
      function isMovedAfterStart() {
        return resource != null && request.time >= resource.data.startsAt
          && !getChangedFields().hasOnly(['title', 'cancelled']);
      }
      allow get: if isMissingDocument();
      allow read: if isMemberOf(resource.data.programId);
      allow create, update: if canWriteSetup(id) && isValid(request.resource.data)
        && !isMovedAfterStart();
    }

    match /competencies/{id} {
      function isValid(data) {
        return hasFields(data, ['programId', 'code', 'title', 'referenceCode', 'order', 'archived'])
          && isRequiredText(data.code, 30) && isRequiredText(data.title, 120)
          && isText(data.referenceCode, 30)
          && data.order is number && data.archived is bool;
      }
      allow get: if isMissingDocument();
      allow read: if isMemberOf(resource.data.programId);
      allow create, update: if canWriteSetup(id) && isValid(request.resource.data);
    }

    match /sbarAssignments/{id} {
      function isValid(data) {
        return hasFields(data,
            ['programId', 'title', 'instructions', 'cohortId', 'dueDate', 'archived'])
          && isRequiredText(data.title, 120) && isText(data.instructions, 2000)
          && isInProgram('cohorts', data.cohortId, data.programId)
          && (data.dueDate == null || isDate(data.dueDate))
          && data.archived is bool;
      }
      allow get: if isMissingDocument();
      allow read: if isMemberOf(resource.data.programId);
      allow create, update: if canWriteSetup(id) && isValid(request.resource.data);
    }

    match /skills/{id} {
      allow get: if isMissingDocument();
      allow read: if isMemberOf(resource.data.programId);
    }

    match /rotations/{id} {
      allow get: if isMissingDocument();
      allow read: if isCoordinatorOf(resource.data.programId);
      allow read: if isMember() && request.auth.uid in resource.data.studentIds;
      allow read: if isMember() && request.auth.uid in resource.data.evaluatorIds;
    }

    // ---- Records that only the server writes ----

    match /{collection}/{id} {
      function isServerRecord() {
        return collection in [
          'checkins', 'corrections', 'excusedAbsences', 'studentSkills', 'monthlySummaries',
          'evaluations'];
      }
      allow get: if isServerRecord() && isMissingDocument();
      allow read: if isServerRecord() && canReadStudentRecord();
    }

    match /evaluations/{id} {
      allow update: if isCaller(resource.data.studentId) && getChangedFields().hasOnly(['readAt'])
        && request.resource.data.readAt is timestamp;
    }

    // ---- Records that the student writes ----

    function isOwnedByStudent(id, data) {
      return isId(id) && isCaller(data.studentId) && getCaller().role == 'student'
        && data.programId == getCaller().programId
        && keepsFields(['programId', 'studentId'])
        && isId(data.mutationId) && data.updatedAt is timestamp;
    }

    function canReadForm() {
      return isCaller(resource.data.studentId)
        || (resource.data.status in ['submitted', 'verified', 'reviewed', 'returned']
          && isEducatorOf(resource.data));
    }

    // A draft or a returned form keeps its status or is submitted. Any other form is locked.
    function canWriteForm(id, data) {
      let currentStatus = resource == null ? 'draft' : resource.data.status;
      return isOwnedByStudent(id, data)
        && currentStatus in ['draft', 'returned']
        && data.status in [currentStatus, 'submitted']
        && isDate(data.date)
        && (data.submittedAt is timestamp || (data.submittedAt == null && data.status == 'draft'));
    }

    function canDeleteDraft() {
      return isCaller(resource.data.studentId) && resource.data.status == 'draft';
    }

    match /activities/{id} {
      function isValid(data) {
        return hasFields(data, [
            'programId', 'studentId', 'date', 'siteId', 'type', 'ageGroup', 'notes', 'skillIds',
            'status', 'mutationId', 'updatedAt', 'submittedAt'])
          && (data.siteId == null || isInProgram('sites', data.siteId, data.programId))
          && isText(data.type, 100)
          && data.ageGroup in [
            null, 'neonate', 'infant', 'child', 'adolescent', 'adult', 'older_adult', 'none']
          && isText(data.notes, 2000) && isIdList(data.skillIds, 20)
          && (data.status != 'submitted'
            || (data.siteId != null && isRequiredText(data.type, 100) && data.ageGroup != null));
      }
      allow get: if isMissingDocument();
      allow read: if canReadForm();
      allow create, update: if canWriteForm(id, request.resource.data)
        && isValid(request.resource.data);
      allow delete: if canDeleteDraft();
    }

    match /attempts/{id} {
      function isValid(data) {
        return hasFields(data, [
            'programId', 'studentId', 'skillId', 'date', 'setting', 'notes', 'evidencePath',
            'status', 'mutationId', 'updatedAt', 'submittedAt'])
          && data.status != 'draft'
          && isInProgram('skills', data.skillId, data.programId)
          && data.setting in ['clinical', 'lab', 'simulation']
          && isText(data.notes, 2000)
          && (data.evidencePath == null
            || (isId(data.evidencePath)
              && getData('programs', data.programId).allowsEvidencePhotos));
      }
      allow get: if isMissingDocument();
      allow read: if canReadStudentRecord();
      allow create, update: if canWriteForm(id, request.resource.data)
        && isValid(request.resource.data);
    }

    match /sbar/{id} {
      function isSection(value, status) {
        return status == 'submitted' ? isRequiredText(value, 2000) : isText(value, 2000);
      }
      function isValid(data) {
        return hasFields(data, [
            'programId', 'studentId', 'date', 'assignmentId', 'assignmentTitle', 'situation',
            'background', 'assessment', 'recommendation', 'status', 'mutationId', 'updatedAt',
            'submittedAt'])
          && (data.assignmentId == null
            || isInProgram('sbarAssignments', data.assignmentId, data.programId))
          && isText(data.assignmentTitle, 120)
          && isSection(data.situation, data.status) && isSection(data.background, data.status)
          && isSection(data.assessment, data.status)
          && isSection(data.recommendation, data.status);
      }
      allow get: if isMissingDocument();
      allow read: if canReadForm();
      allow create, update: if canWriteForm(id, request.resource.data)
        && isValid(request.resource.data);
      allow delete: if canDeleteDraft();
    }

    match /credentials/{id} {
      function isValid(data) {
        return hasFields(data, [
            'programId', 'studentId', 'type', 'issuer', 'number', 'issuedOn', 'expiresOn',
            'filePaths', 'mutationId', 'updatedAt'])
          && isRequiredText(data.type, 100) && isText(data.issuer, 100) && isText(data.number, 100)
          && (data.issuedOn == null || isDate(data.issuedOn))
          && (data.expiresOn == null || isDate(data.expiresOn))
          && isIdList(data.filePaths, 2);
      }
      allow get: if isMissingDocument();
      allow read: if canReadStudentRecord();
      allow create, update: if isOwnedByStudent(id, request.resource.data)
        && isValid(request.resource.data);
      allow delete: if isCaller(resource.data.studentId);
    }

    // ---- Private to one user ----

    function isOwnedByUser(id, data) {
      return isId(id) && isCaller(data.userId) && data.programId == getCaller().programId
        && keepsFields(['programId', 'userId']);
    }

    match /reminders/{id} {
      function isValid(data) {
        return hasFields(data, [
            'programId', 'userId', 'rotationId', 'weekdays', 'time', 'leadMin', 'enabled',
            'mutationId'])
          && isId(data.rotationId) && isId(data.mutationId)
          && data.weekdays is list && data.weekdays.size() <= 7
          && data.weekdays.hasOnly([0, 1, 2, 3, 4, 5, 6])
          && (data.time == null || data.time.matches('([01][0-9]|2[0-3]):[0-5][0-9]'))
          && isIntegerBetween(data.leadMin, 0, 1440) && data.enabled is bool;
      }
      allow get: if isMissingDocument();
      allow read, delete: if isCaller(resource.data.userId);
      allow create, update: if isOwnedByUser(id, request.resource.data)
        && isValid(request.resource.data);
    }

    match /threadReads/{id} {
      function isValid(data) {
        return hasFields(data, ['programId', 'userId', 'threadId', 'readAt'])
          && isId(data.threadId) && id == data.userId + '_' + data.threadId
          && data.readAt is timestamp;
      }
      allow get: if isMissingDocument();
      allow read: if isCaller(resource.data.userId);
      allow create, update: if isOwnedByUser(id, request.resource.data)
        && isValid(request.resource.data);
    }

    // ---- Chat ----

    match /threads/{threadId} {
      function isParticipant(thread) {
        return isCaller(thread.studentId) || isCaller(thread.evaluatorId);
      }
      function canSend(thread) {
        return isMemberOf(thread.programId)
          && ((isCaller(thread.studentId) && thread.evaluatorId in getCaller().evaluatorIds)
            || (isCaller(thread.evaluatorId) && thread.studentId in getCaller().studentIds));
      }
      function isValid(data) {
        return hasFields(data, [
            'programId', 'studentId', 'evaluatorId', 'lastMessageAt', 'lastMessagePreview',
            'lastSenderId'])
          && threadId == data.studentId + '_' + data.evaluatorId
          && keepsFields(['programId', 'studentId', 'evaluatorId'])
          && data.lastMessageAt == request.time
          && isText(data.lastMessagePreview, 120)
          && data.lastSenderId == request.auth.uid;
      }
      allow read: if isParticipant(resource.data);
      allow create, update: if canSend(request.resource.data) && isValid(request.resource.data);

      match /messages/{messageId} {
        function isValidMessage(data) {
          return hasFields(data,
              ['programId', 'threadId', 'senderId', 'text', 'imagePath', 'sentAt'])
            && isId(messageId) && data.threadId == threadId
            && data.programId == getCaller().programId && data.senderId == request.auth.uid
            && isText(data.text, 2000)
            && (isId(data.imagePath) || (data.imagePath == null && isRequiredText(data.text, 2000)))
            && data.sentAt == request.time;
        }
        // A participant listens before the first message has created the thread.
        allow read: if exists(/databases/$(database)/documents/threads/$(threadId))
          ? isParticipant(getData('threads', threadId))
          : isMember() && request.auth.uid in threadId.split('_');
        allow create: if canSend(getAfter(/databases/$(database)/documents/threads/$(threadId)).data)
          && isValidMessage(request.resource.data);
      }
    }
  }
}
