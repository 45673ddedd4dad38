rules_version = '2';

// Clients write two things: their own display name and their own applicants'
// form fields. Everything else is written by Cloud Functions. A path with no
// rule here, such as sign-in codes and file chunks, is closed to every client.
service cloud.firestore {
  match /databases/{database}/documents {
    // Team and role come from the User record and not from token claims, so a
    // removal takes effect at once. Without that record, every rule fails.
    function getUser() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function hasUserRecord() {
      return request.auth != null && getUser().authSubject == request.auth.uid;
    }

    function isTeamMember(teamId) {
      return hasUserRecord() && getUser().teamId == teamId;
    }

    function isTeamAdmin(teamId) {
      return isTeamMember(teamId) && getUser().role == 'admin';
    }

    function hasActivePlan(teamId) {
      return get(/databases/$(database)/documents/teams/$(teamId)).data.planStatus == 'active';
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    function changesOnly(fieldNames) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
    }

    match /users/{userId} {
      allow get: if request.auth != null && request.auth.uid == userId;
      allow read: if isTeamAdmin(resource.data.teamId);
      allow update: if request.auth != null
        && request.auth.uid == resource.data.authSubject
        && changesOnly(['displayName'])
        && isText(request.resource.data.displayName, 80);
    }

    match /teams/{teamId} {
      allow get: if isTeamMember(teamId);

      match /policies/{policyId} {
        allow read: if isTeamMember(teamId);
      }

      match /auditEvents/{eventId} {
        allow read: if isTeamAdmin(teamId);
      }
    }

    match /invitations/{invitationId} {
      allow read: if isTeamAdmin(resource.data.teamId);
      allow read: if request.auth != null && resource.data.email == getUser().email;
    }

    // A tombstone holds no client data. It tells a phone to delete that
    // applicant's queued files, even after its user has left the team.
    match /deletedApplicants/{applicantId} {
      allow get: if hasUserRecord();
    }

    match /applicants/{applicantId} {
      function isOwner(applicant) {
        return isTeamMember(applicant.teamId) && applicant.ownerId == request.auth.uid;
      }

      function canRead(applicant) {
        return isTeamAdmin(applicant.teamId) || isOwner(applicant);
      }

      function listFormFields() {
        return ['givenName', 'familyName', 'type', 'employerName', 'abn', 'consentGiven', 'consentDate', 'updatedAt'];
      }

      function isAbn(abn) {
        return abn is string
          && abn.matches('[0-9]{11}')
          && ((int(abn[0]) - 1) * 10 + int(abn[1]) + int(abn[2]) * 3 + int(abn[3]) * 5
            + int(abn[4]) * 7 + int(abn[5]) * 9 + int(abn[6]) * 11 + int(abn[7]) * 13
            + int(abn[8]) * 15 + int(abn[9]) * 17 + int(abn[10]) * 19) % 89 == 0;
      }

      // Withdrawing consent is a function, so the form only ever gives it.
      function isValidForm(applicant) {
        return isText(applicant.givenName, 80)
          && isText(applicant.familyName, 80)
          && applicant.type in ['payg', 'soleTrader', 'selfEmployed']
          && (applicant.employerName == null || isText(applicant.employerName, 200))
          && (applicant.abn == null || isAbn(applicant.abn))
          && applicant.consentGiven == true
          && applicant.consentDate.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
          && applicant.updatedAt == request.time;
      }

      allow read: if canRead(resource.data);

      // The tombstone keeps a deleted applicant's id from being claimed while
      // its records are still being removed.
      allow create: if isOwner(request.resource.data)
        && hasActivePlan(request.resource.data.teamId)
        && request.resource.data.keys().hasOnly(listFormFields().concat(['teamId', 'ownerId', 'createdAt']))
        && isValidForm(request.resource.data)
        && request.resource.data.createdAt == request.time
        && !exists(/databases/$(database)/documents/deletedApplicants/$(applicantId));

      allow update: if isOwner(resource.data)
        && hasActivePlan(resource.data.teamId)
        && changesOnly(listFormFields())
        && isValidForm(request.resource.data);

      match /{collectionName}/{recordId} {
        allow read: if collectionName in ['documents', 'transactionPages', 'incomeComponents', 'flags', 'reports', 'auditEvents']
          && canRead(get(/databases/$(database)/documents/applicants/$(applicantId)).data);
      }
    }
  }
}
