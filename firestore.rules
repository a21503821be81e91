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

    // Schemas count code points, and `size()` counts an emoji's two UTF-16 units.
    function isText(value, maxLength) {
      return value is string && value.replace('(?s).', '.').size() <= maxLength;
    }

    // The characters that JavaScript's `trim` removes. The rules' `trim` removes a different set.
    function getWhitespaceClass() {
      return '\\t-\\r\\p{Z}\\x{FEFF}';
    }

    function isRequiredText(value, maxLength) {
      return isText(value, maxLength) && !value.matches('[' + getWhitespaceClass() + ']*');
    }

    function getIdPattern() {
      return '[A-Za-z0-9][A-Za-z0-9_-]{0,199}';
    }

    function isId(value) {
      return value is string && value.matches(getIdPattern());
    }

    // The calendar dates from 2000 to 2099.
    function getDatePattern() {
      return '20[0-9]{2}-((0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])|(0[13-9]|1[0-2])-(29|30)'
        + '|(0[13578]|1[02])-31)|20([02468][048]|[13579][26])-02-29';
    }

    function isDate(value) {
      return value is string && value.matches(getDatePattern());
    }

    function isInstant(value) {
      return value is timestamp && isNumberBetween(value.toMillis(), 0, 4102444800000);
    }

    // Rules have no loops, so one pattern checks the joined items. `join` also converts a number
    // to a string, which splitting the result reveals.
    function isStringList(value, maxCount, itemPattern) {
      return value is list && value.size() <= maxCount
        && (value.size() == 0
          || (value.join('\n').split('\n') == value
            && (value.join('\n') + '\n').matches('((' + itemPattern + ')\n)+')));
    }

    function isAgeGroup(value) {
      return value.matches('neonate|infant|child|adolescent|adult|older_adult|none');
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

    // A file can be absent, because its uploader can delete it.
    function isAttachable(path) {
      return isId(path)
        && (!exists(/databases/$(database)/documents/media/$(path))
          || getData('media', path).uploaderId == request.auth.uid);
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
      // One trimmed line. It takes fewer expressions than `isRequiredText`.
      function getLabelPattern() {
        return '[^' + getWhitespaceClass() + '].{0,99}';
      }
      function isAgeGroupAt(groups, index) {
        return groups.size() <= index
          || (groups[index].size() == 2 && isAgeGroup(groups[index].value)
            && groups[index].label.matches(getLabelPattern()));
      }
      function isAgeGroupList(groups) {
        return groups is list && groups.size() <= 7
          && isAgeGroupAt(groups, 0) && isAgeGroupAt(groups, 1) && isAgeGroupAt(groups, 2)
          && isAgeGroupAt(groups, 3) && isAgeGroupAt(groups, 4) && isAgeGroupAt(groups, 5)
          && isAgeGroupAt(groups, 6);
      }
      function isCredentialType(type) {
        return hasFields(type, ['name', 'required', 'validityMonths'])
          && isRequiredText(type.name, 100) && type.required is bool
          && (type.validityMonths == null || isIntegerBetween(type.validityMonths, 1, 240));
      }
      // Checking 50 types would exceed the 1,000 expressions of a request, so a write can add or
      // change only one.
      function isCredentialTypeList(types) {
        let newTypes = types.removeAll(resource.data.credentialTypes);
        return types is list && types.size() <= 50
          && (newTypes.size() == 0 || (newTypes.size() == 1 && isCredentialType(newTypes[0])));
      }
      function areValidTerms(terms) {
        return terms.size() == 3 && isRequiredText(terms.evaluator, 100)
          && isRequiredText(terms.rotation, 100) && isRequiredText(terms.patient, 100);
      }
      // The costly checks skip an unchanged field, to stay within the expression limit.
      function isValid(data) {
        let changed = getChangedFields();
        return changed.hasOnly([
            'name', 'timeZone', 'terms', 'activityTypes', 'ageGroups', 'credentialTypes',
            'targetHours', 'holidays', 'lateThresholdMin', 'simulationLimitPercent',
            'dailyHourLimit', 'minElectiveSkills', 'allowsEvidencePhotos'])
          && isRequiredText(data.name, 100)
          && hasValidTimeZone(data)
          && (!('terms' in changed) || areValidTerms(data.terms))
          && (!('activityTypes' in changed)
            || isStringList(data.activityTypes, 50, getLabelPattern()))
          && (!('ageGroups' in changed) || isAgeGroupList(data.ageGroups))
          && (!('credentialTypes' in changed) || isCredentialTypeList(data.credentialTypes))
          && (!('holidays' in changed) || isStringList(data.holidays, 500, getDatePattern()))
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
          && (data.timeZone == null || hasValidTimeZone(data))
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
          && isInstant(data.startsAt) && isInstant(data.endsAt)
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
          && isNumberBetween(data.order, 0, 1000000) && data.archived is bool;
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
        && isInstant(request.resource.data.readAt);
    }

    // ---- Records that the student writes ----

    function isOwnedByStudent(id, data) {
      return isId(id) && isCaller(data.studentId) && getCaller().role == 'student'
        && data.programId == getCaller().programId
        && keepsFields(['programId', 'studentId'])
        && isId(data.mutationId) && isInstant(data.updatedAt);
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
        && (isInstant(data.submittedAt) || (data.submittedAt == null && data.status == 'draft'));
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
          && (data.ageGroup == null || isAgeGroup(data.ageGroup))
          && isText(data.notes, 2000) && isStringList(data.skillIds, 20, getIdPattern())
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
            || (isAttachable(data.evidencePath)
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
          && data.filePaths is list && data.filePaths.size() <= 2
          && (data.filePaths.size() < 1 || isAttachable(data.filePaths[0]))
          && (data.filePaths.size() < 2 || isAttachable(data.filePaths[1]));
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
          && isInstant(data.readAt);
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
            && (data.imagePath == null
              ? isRequiredText(data.text, 2000)
              : isAttachable(data.imagePath))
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

    // ---- Time zones ----

    // A zone that the server stored can be missing from the list.
    function hasValidTimeZone(data) {
      return (resource != null && data.timeZone == resource.data.timeZone)
        || data.timeZone.matches(getTimeZonePattern());
    }

    // The zones of domain/program/timeZones.json. A document with an unknown zone cannot be read.
    function getTimeZonePattern() {
      return (
        'Africa/(Abidjan|Accra|Addis_Ababa|Algiers|Asmara|Bamako|Bangui|Banjul|Bissau|Blantyre|'
        + 'Brazzaville|Bujumbura|Cairo|Casablanca|Ceuta|Conakry|Dakar|Dar_es_Salaam|Djibouti|'
        + 'Douala|El_Aaiun|Freetown|Gaborone|Harare|Johannesburg|Juba|Kampala|Khartoum|Kigali|'
        + 'Kinshasa|Lagos|Libreville|Lome|Luanda|Lubumbashi|Lusaka|Malabo|Maputo|Maseru|Mbabane|'
        + 'Mogadishu|Monrovia|Nairobi|Ndjamena|Niamey|Nouakchott|Ouagadougou|Porto-Novo|Sao_Tome|'
        + 'Tripoli|Tunis|Windhoek)|America/(Adak|Anchorage|Anguilla|Antigua|Araguaina|'
        + 'Argentina/Buenos_Aires|Argentina/Catamarca|Argentina/Cordoba|Argentina/Jujuy|'
        + 'Argentina/La_Rioja|Argentina/Mendoza|Argentina/Rio_Gallegos|Argentina/Salta|'
        + 'Argentina/San_Juan|Argentina/San_Luis|Argentina/Tucuman|Argentina/Ushuaia|Aruba|'
        + 'Asuncion|Atikokan|Bahia|Bahia_Banderas|Barbados|Belem|Belize|Blanc-Sablon|Boa_Vista|'
        + 'Bogota|Boise|Cambridge_Bay|Campo_Grande|Cancun|Caracas|Cayenne|Cayman|Chicago|Chihuahua|'
        + 'Ciudad_Juarez|Costa_Rica|Creston|Cuiaba|Curacao|Danmarkshavn|Dawson|Dawson_Creek|Denver|'
        + 'Detroit|Dominica|Edmonton|Eirunepe|El_Salvador|Fort_Nelson|Fortaleza|Glace_Bay|'
        + 'Goose_Bay|Grand_Turk|Grenada|Guadeloupe|Guatemala|Guayaquil|Guyana|Halifax|Havana|'
        + 'Hermosillo|Indiana/Indianapolis|Indiana/Knox|Indiana/Marengo|Indiana/Petersburg|'
        + 'Indiana/Tell_City|Indiana/Vevay|Indiana/Vincennes|Indiana/Winamac|Inuvik|Iqaluit|'
        + 'Jamaica|Juneau|Kentucky/Louisville|Kentucky/Monticello|Kralendijk|La_Paz|Lima|'
        + 'Los_Angeles|Lower_Princes|Maceio|Managua|Manaus|Marigot|Martinique|Matamoros|Mazatlan|'
        + 'Menominee|Merida|Metlakatla|Mexico_City|Miquelon|Moncton|Monterrey|Montevideo|'
        + 'Montserrat|Nassau|New_York|Nome|Noronha|North_Dakota/Beulah|North_Dakota/Center|'
        + 'North_Dakota/New_Salem|Nuuk|Ojinaga|Panama|Paramaribo|Phoenix|Port-au-Prince|'
        + 'Port_of_Spain|Porto_Velho|Puerto_Rico|Punta_Arenas|Rankin_Inlet|Recife|Regina|Resolute|'
        + 'Rio_Branco|Santarem|Santiago|Santo_Domingo|Sao_Paulo|Scoresbysund|Sitka|St_Barthelemy|'
        + 'St_Johns|St_Kitts|St_Lucia|St_Thomas|St_Vincent|Swift_Current|Tegucigalpa|Thule|Tijuana|'
        + 'Toronto|Tortola|Vancouver|Whitehorse|Winnipeg|Yakutat)|Arctic/(Longyearbyen)|Asia/(Aden|'
        + 'Almaty|Amman|Anadyr|Aqtau|Aqtobe|Ashgabat|Atyrau|Baghdad|Bahrain|Baku|Bangkok|Barnaul|'
        + 'Beirut|Bishkek|Brunei|Chita|Colombo|Damascus|Dhaka|Dili|Dubai|Dushanbe|Famagusta|Gaza|'
        + 'Hebron|Ho_Chi_Minh|Hong_Kong|Hovd|Irkutsk|Jakarta|Jayapura|Jerusalem|Kabul|Kamchatka|'
        + 'Karachi|Kathmandu|Khandyga|Kolkata|Krasnoyarsk|Kuala_Lumpur|Kuching|Kuwait|Macau|'
        + 'Magadan|Makassar|Manila|Muscat|Nicosia|Novokuznetsk|Novosibirsk|Omsk|Oral|Phnom_Penh|'
        + 'Pontianak|Pyongyang|Qatar|Qostanay|Qyzylorda|Riyadh|Sakhalin|Samarkand|Seoul|Shanghai|'
        + 'Singapore|Srednekolymsk|Taipei|Tashkent|Tbilisi|Tehran|Thimphu|Tokyo|Tomsk|Ulaanbaatar|'
        + 'Urumqi|Ust-Nera|Vientiane|Vladivostok|Yakutsk|Yangon|Yekaterinburg|Yerevan)|'
        + 'Atlantic/(Azores|Bermuda|Canary|Cape_Verde|Faroe|Madeira|Reykjavik|South_Georgia|'
        + 'St_Helena|Stanley)|Australia/(Adelaide|Brisbane|Broken_Hill|Darwin|Eucla|Hobart|'
        + 'Lindeman|Lord_Howe|Melbourne|Perth|Sydney)|Europe/(Amsterdam|Andorra|Astrakhan|Athens|'
        + 'Belgrade|Berlin|Bratislava|Brussels|Bucharest|Budapest|Busingen|Chisinau|Copenhagen|'
        + 'Dublin|Gibraltar|Guernsey|Helsinki|Isle_of_Man|Istanbul|Jersey|Kaliningrad|Kirov|Kyiv|'
        + 'Lisbon|Ljubljana|London|Luxembourg|Madrid|Malta|Mariehamn|Minsk|Monaco|Moscow|Oslo|'
        + 'Paris|Podgorica|Prague|Riga|Rome|Samara|San_Marino|Sarajevo|Saratov|Simferopol|Skopje|'
        + 'Sofia|Stockholm|Tallinn|Tirane|Ulyanovsk|Vaduz|Vatican|Vienna|Vilnius|Volgograd|Warsaw|'
        + 'Zagreb|Zurich)|Indian/(Antananarivo|Chagos|Christmas|Cocos|Comoro|Kerguelen|Mahe|'
        + 'Maldives|Mauritius|Mayotte|Reunion)|Pacific/(Apia|Auckland|Bougainville|Chatham|Chuuk|'
        + 'Easter|Efate|Fakaofo|Fiji|Funafuti|Galapagos|Gambier|Guadalcanal|Guam|Honolulu|Kanton|'
        + 'Kiritimati|Kosrae|Kwajalein|Majuro|Marquesas|Midway|Nauru|Niue|Norfolk|Noumea|Pago_Pago|'
        + 'Palau|Pitcairn|Pohnpei|Port_Moresby|Rarotonga|Saipan|Tahiti|Tarawa|Tongatapu|Wake|'
        + 'Wallis)');
    }
  }
}
