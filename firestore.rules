rules_version = '2';

// Clients write only their own profile and, as its owner, the organization's name. Cloud Functions
// write everything else. A cleaner has no user document and therefore reads no record.
service cloud.firestore {
  match /databases/{database}/documents {
    function isEmailAccount() {
      return request.auth != null && !request.auth.uid.matches('member:.*');
    }

    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isInOrganization(orgId) {
      return isEmailAccount() && getCaller().orgId == orgId;
    }

    function isManager() {
      return getCaller().role == 'manager';
    }

    function isSiteCollection(name) {
      return name in ['sites', 'siteRevisions', 'zones', 'scans', 'schedules', 'slots', 'issues'];
    }

    function changesOnly(fieldNames) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
    }

    function isValidName(name) {
      return name is string && name.trim().size() > 0 && name.size() <= 80;
    }

    function isValidProfile(user) {
      return isValidName(user.name)
        && user.language in ['en', 'es']
        && user.pushEnabled is bool
        && (user.alertsReadAt == null || user.alertsReadAt is timestamp);
    }

    match /organizations/{orgId} {
      allow get: if isInOrganization(orgId);
      allow update: if isEmailAccount()
        && resource.data.ownerUserId == request.auth.uid
        && changesOnly(['name'])
        && isValidName(request.resource.data.name);
    }

    match /users/{userId} {
      allow get: if isEmailAccount() && userId == request.auth.uid;
      allow read: if isInOrganization(resource.data.orgId) && isManager();
      allow update: if isEmailAccount()
        && userId == request.auth.uid
        && changesOnly(['name', 'language', 'pushEnabled', 'alertsReadAt'])
        && isValidProfile(request.resource.data);
    }

    match /members/{memberId} {
      allow read: if isInOrganization(resource.data.orgId)
        && (isManager() || resource.data.siteIds.hasAny(getCaller().siteIds));
    }

    match /{collectionName}/{recordId} {
      allow read: if isSiteCollection(collectionName)
        && isInOrganization(resource.data.orgId)
        && (isManager() || resource.data.siteId in getCaller().siteIds);
    }
  }
}
