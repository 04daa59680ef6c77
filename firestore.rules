rules_version = '2';

// A phone writes only documents that its user owns, and almost only to create them. Later changes
// go through the `change` function. What no rule here allows is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function stored(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    // Who is asking

    function isMe(id) { return request.auth != null && request.auth.uid == id; }
    function hasRole(person, roles) { return person.active == true && person.role in roles; }
    // A token outlives its password by up to an hour.
    function isAdmitted(me, roles) {
      return hasRole(me, roles) && request.auth.token.auth_time >= me.get('sessions_from', 0);
    }
    function iAm(roles) {
      return request.auth != null && isAdmitted(stored('profiles', request.auth.uid), roles);
    }
    function isStaff() { return iAm(['field', 'supervisor', 'office', 'admin']); }
    function isDeskStaff() { return iAm(['supervisor', 'office', 'admin']); }
    function isManager() { return iAm(['supervisor', 'admin']); }

    // Values. These mirror domain/input/fields.js.

    function isText(value, max) {
      return value is string && value.size() >= 1 && value.size() <= max
        && !value.matches('(?s)[\\s\\p{Z}].*|.*[\\s\\p{Z}]');
    }
    function maybeText(value, max) { return value == null || isText(value, max); }
    function isId(value) { return value.matches('[A-Za-z0-9-]{1,64}'); }
    function maybeId(value) { return value == null || isId(value); }
    function isTime(value) {
      return value >= timestamp.value(0) && value <= timestamp.date(2100, 1, 1);
    }
    function maybeTime(value) { return value == null || isTime(value); }
    function dateOf(day) { return timestamp.date(int(day[0:4]), int(day[5:7]), int(day[8:10])); }
    function isDay(value) {
      return value.matches('(19|20)\\d\\d-\\d\\d-\\d\\d') && dateOf(value).day() == int(value[8:10]);
    }
    function maybeDay(value) { return value == null || isDay(value); }
    function isSpan(first, last) { return isDay(first) && isDay(last) && first <= last; }
    function maybeEmail(value) {
      return value == null
        || (value.size() <= 254 && value.matches("[a-z0-9._%+'-]+@[a-z0-9-]+(\\.[a-z0-9-]+)+"));
    }
    function maybePhone(value) {
      return value == null || (isText(value, 40)
        && value.matches('(?i)\\+?[ ().-]*([0-9][ ().-]*){7,15}(,? ?(x|ext\\.?) ?[0-9]{1,6})?'));
    }
    function isAmount(value) {
      return value is number && value > 0 && value <= 1000000000
        && math.round(value * 100.0) / 100.0 == value;
    }

    // New records

    // A field added after a release is optional, and read with `get`: installed phones do not send it.
    function isNew(data, id, owner, fields, optional) {
      let required = fields.concat([owner, 'tapped_at', 'created_at', 'updated_at']);
      return isId(id) && isMe(data[owner])
        && data.keys().hasAll(required)
        && data.keys().hasOnly(required.concat(optional).concat(['sent_at']))
        && isTime(data.tapped_at) && data.get('sent_at', request.time) is timestamp
        && data.created_at == request.time && data.updated_at == request.time;
    }

    function isPendingMedia(data, key) {
      return data.storage_key == key && data.upload_state == 'pending'
        && data.size_bytes is int && data.size_bytes >= 1 && data.size_bytes <= 25 * 1024 * 1024
        && data.mime.matches('[a-z0-9.+-]{1,40}/[a-z0-9.+_-]{1,100}');
    }

    function isAtClientsSite(data) {
      return data.get('site_id', null) == null
        || (isId(data.site_id) && stored('sites', data.site_id).client_id == data.client_id);
    }

    // From a job that its maker sees, or was taken off while the ticket waited to be sent.
    function maybeReport(orderId, category, supplies) {
      return (orderId == null
          || (isId(orderId) && (sees('workOrders', orderId) || wasAssigned('workOrders', orderId))))
        && category in [null, 'dispenser', 'leak', 'drain', 'light', 'access', 'damage', 'equipment',
          'pests', 'other', 'supplies']
        && supplies is list && supplies.size() <= 50 && (category != 'supplies' || supplies != []);
    }

    function isNewTicket(data, id) {
      return isNew(data, id, 'created_by', ['title', 'client_id', 'site_id', 'priority',
          'due_at', 'assignee_id', 'status', 'number', 'resolution_note', 'resolved_at',
          'reopen_count', 'past_assignee_ids'], ['description', 'order_id', 'category', 'supplies'])
        && isText(data.title, 120) && maybeText(data.get('description', null), 4000)
        && maybeId(data.client_id) && isAtClientsSite(data) && maybeTime(data.due_at)
        && data.priority in ['low', 'normal', 'high', 'urgent']
        && maybeReport(data.get('order_id', null), data.get('category', null), data.get('supplies', []))
        && (data.assignee_id == null
          || (isManager() && isId(data.assignee_id) && stored('profiles', data.assignee_id).active == true))
        && [data.status, data.number, data.resolution_note, data.resolved_at, data.reopen_count,
          data.past_assignee_ids] == ['open', null, null, null, 0, []];
    }

    function areIds(ids, max) {
      return ids is list && ids.size() <= max && ids.toSet().size() == ids.size()
        && (ids == [] || (ids.join(' ').split(' ') == ids
          && ids.join(' ').matches('[A-Za-z0-9-]{1,64}( [A-Za-z0-9-]{1,64})*')));
    }

    function isNewJob(data, id, fields, optional) {
      let start = data.scheduled_start;
      let end = data.scheduled_end;
      return isNew(data, id, 'created_by', fields.concat(['title', 'client_id', 'site_id', 'checklist',
          'scheduled_start', 'scheduled_end', 'assignee_ids']), optional)
        && isText(data.title, 120) && data.checklist is list && data.checklist.size() <= 2000
        && isId(data.client_id) && isAtClientsSite(data) && isTime(start)
        && (end == null || (end >= start && end <= start + duration.value(31, 'd')))
        && areIds(data.assignee_ids, 20);
    }

    // A short id leaves room for the date in the ids of its orders.
    function isNewSeries(data, id) {
      return isNewJob(data, id, ['repeat', 'weekdays', 'month_day', 'first_on', 'ends_on', 'changes',
          'pauses', 'made_days'], []) && id.size() <= 50
        && data.repeat in ['daily', 'weekdays', 'fortnightly', 'monthly', 'quarterly', 'halfYearly', 'yearly']
        && data.month_day in ['date', 'eve', 'weekday', 'lastWeekday']
        && data.weekdays is list && data.weekdays.size() <= 7
        && data.weekdays.hasOnly([0, 1, 2, 3, 4, 5, 6])
        && (data.repeat != 'weekdays' || data.weekdays.size() > 0)
        && isDay(data.first_on) && (data.ends_on == null || isSpan(data.first_on, data.ends_on))
        && [data.changes, data.pauses, data.made_days] == [[], [], []];
    }

    function isNewTemplate(data, id) {
      return isNew(data, id, 'created_by', ['name', 'checklist'], []) && isText(data.name, 120)
        && data.checklist is list && data.checklist != [] && data.checklist.size() <= 300;
    }

    function isNewSupplyItem(data, id) {
      return isNew(data, id, 'created_by', ['name', 'name_es', 'archived'], [])
        && isText(data.name, 60) && maybeText(data.name_es, 60) && data.archived is bool;
    }

    function isNewSpan(data, id, fields) {
      return isNew(data, id, 'created_by', fields.concat(['first_day', 'last_day']), [])
        && isSpan(data.first_day, data.last_day)
        && dateOf(data.last_day) < dateOf(data.first_day) + duration.value(366, 'd');
    }

    function isNewAbsence(data, id) {
      return isNewSpan(data, id, ['user_id', 'is_for_good', 'stand_in_id', 'covers'])
        && isId(data.user_id) && data.is_for_good is bool && maybeId(data.stand_in_id)
        && data.covers is map && data.covers.size() <= 500;
    }

    function isNewClosure(data, id) {
      return isNewSpan(data, id, ['name', 'extent', 'client_ids', 'site_ids'])
        && maybeText(data.name, 120) && areIds(data.client_ids, 500) && areIds(data.site_ids, 500)
        && (data.extent == 'all' || (data.extent == 'clients' && data.client_ids != [])
          || (data.extent == 'sites' && data.site_ids != []));
    }

    // Ids that end in a date are kept for the orders of series.
    function isNewOrder(data, id) {
      return isNewJob(data, id, ['ticket_id', 'status', 'number', 'due_at', 'started_at',
          'completed_at', 'start_lat', 'start_lng', 'visits', 'past_assignee_ids', 'is_routine'], [])
        && !id.matches('.*-\\d{4}-\\d\\d-\\d\\d')
        && data.due_at == (data.scheduled_end == null
          ? data.scheduled_start + duration.value(8, 'h') : data.scheduled_end)
        && (data.ticket_id == null || (isId(data.ticket_id) && isManager()))
        && (data.assignee_ids.hasOnly([request.auth.uid]) || isManager())
        && [data.status, data.number, data.started_at, data.completed_at, data.start_lat,
          data.start_lng, data.visits, data.past_assignee_ids, data.is_routine]
          == ['scheduled', null, null, null, null, null, [], [], false];
    }

    function isNewPhoto(data, id, parentPath, phases) {
      let thumbnail = data.get('thumbnail_bytes', null);
      return isNew(data, id, 'uploaded_by', ['phase', 'taken_at', 'mime', 'size_bytes',
          'storage_key', 'upload_state'], ['caption', 'thumbnail_bytes'])
        && isPendingMedia(data, parentPath + '/photos/' + id) && data.mime == 'image/jpeg'
        && maybeText(data.get('caption', null), 200) && data.phase in phases && isTime(data.taken_at)
        && (thumbnail == null || (thumbnail is int && thumbnail >= 1 && thumbnail <= 200 * 1024));
    }

    function isSignature(signature) {
      return signature.size() == 4 && isText(signature.name, 120) && isTime(signature.signed_at)
        && signature.drawing.size() <= 20000
        && signature.drawing.matches('M[0-9]{1,3} [0-9]{1,3}([ML][0-9]{1,3} [0-9]{1,3})+')
        && signature.covers is list && signature.covers.size() <= 3000;
    }

    function isNewInspection(data, id) {
      return isNew(data, id, 'created_by', ['client_id', 'site_id', 'order_id', 'ticket_id', 'crew_ids',
          'areas', 'notes', 'signature', 'photo_ids', 'follow_ups'], [])
        && isId(data.site_id) && isAtClientsSite(data) && maybeId(data.order_id) && maybeId(data.ticket_id)
        && data.areas is list && data.areas.size() >= 1 && data.areas.size() <= 500
        && areIds(data.crew_ids, 20) && maybeText(data.notes, 2000)
        && (data.signature == null || isSignature(data.signature))
        && data.photo_ids is list && data.follow_ups == [];
    }

    function isNewConcern(data, id) {
      return isNew(data, id, 'user_id', ['body', 'week', 'site_id', 'status', 'answer', 'answered_by'], [])
        && isText(data.body, 2000) && data.week != null && maybeDay(data.week) && maybeId(data.site_id)
        && [data.status, data.answer, data.answered_by] == ['open', null, null];
    }

    function isNewTask(data, id) {
      return isNew(data, id, 'owner_id', ['title', 'due_at', 'priority', 'done', 'done_at'], ['notes'])
        && isText(data.title, 120) && maybeText(data.get('notes', null), 2000) && maybeTime(data.due_at)
        && data.priority in ['low', 'normal', 'high'] && data.done == false && data.done_at == null;
    }

    function maybeMainContact(data) {
      return maybeText(data.get('contact_name', null), 120)
        && maybePhone(data.get('phone', null)) && maybeEmail(data.get('email', null));
    }

    function isNewClient(data, id) {
      return isNew(data, id, 'created_by', ['name', 'contacts', 'archived'],
          ['contact_name', 'phone', 'email', 'notes'])
        && isText(data.name, 120) && maybeMainContact(data)
        && maybeText(data.get('notes', null), 2000)
        && data.contacts == [] && data.archived == false;
    }

    function isNewSite(data, id) {
      return isNew(data, id, 'created_by', ['client_id', 'name', 'address', 'lat', 'lng', 'archived'],
          ['supervisor_id'])
        && isId(data.client_id) && isText(data.name, 120) && isText(data.address, 300)
        && maybeId(data.get('supervisor_id', null)) && data.archived == false
        && ((data.lat == null && data.lng == null)
          || (data.lat >= -90 && data.lat <= 90 && data.lng >= -180 && data.lng <= 180));
    }

    function isNewRfp(data, id) {
      return isNew(data, id, 'created_by', ['title', 'client_id', 'prospect_name', 'issued_on', 'due_at',
          'est_value', 'stage', 'owner_id'], ['contact_name', 'phone', 'email', 'walkthrough_at', 'notes',
          'accepted_value', 'pipeline_value'])
        && isText(data.title, 120) && maybeId(data.client_id) && maybeText(data.prospect_name, 120)
        && (data.client_id != null || data.prospect_name != null)
        && maybeDay(data.issued_on) && isTime(data.due_at)
        && (data.issued_on == null || dateOf(data.issued_on) <= data.due_at + duration.value(14, 'h'))
        && maybeMainContact(data) && maybeTime(data.get('walkthrough_at', null))
        && maybeText(data.get('notes', null), 4000)
        && (data.est_value == null || isAmount(data.est_value))
        && data.get('accepted_value', null) == null
        && data.get('pipeline_value', data.est_value) == data.est_value
        && data.stage in ['identified', 'preparing', 'submitted', 'won', 'lost', 'withdrawn']
        && isId(data.owner_id)
        && hasRole(stored('profiles', data.owner_id), ['supervisor', 'office', 'admin']);
    }

    function isNewBid(data, id) {
      return isNew(data, id, 'created_by', ['amount', 'submitted_on', 'status'], ['notes'])
        && isAmount(data.amount) && maybeDay(data.submitted_on) && maybeText(data.get('notes', null), 2000)
        && data.status in ['draft', 'submitted', 'accepted', 'rejected'];
    }

    function isFiledAboutSomeone(data) {
      return isId(data.person_id) && (isMe(data.person_id) || isDeskStaff())
        && stored('profiles', data.person_id).erased == false
        && [data.reader_id, data.field_visible, data.client_id, data.rfp_id, data.bid_id]
          == [data.person_id, false, null, null, null];
    }

    function isFiledInFolder(data) {
      return maybeId(data.client_id) && (data.rfp_id == null
        ? data.bid_id == null && data.field_visible is bool && (data.reader_id == null || isMe(data.reader_id))
        : isId(data.rfp_id) && maybeId(data.bid_id) && [data.field_visible, data.reader_id] == [false, null]
          && isDeskStaff());
    }

    // A first version. Later ones are made by the server.
    function isNewFile(data, id) {
      return isNew(data, id, 'uploaded_by', ['name', 'category', 'client_id', 'person_id', 'expires_on',
          'person_left', 'field_visible', 'reader_id', 'rfp_id', 'bid_id', 'mime', 'extension', 'size_bytes',
          'storage_key', 'upload_state', 'original_id', 'replaces_id', 'successor_id', 'superseded'],
          ['site_id'])
        && isPendingMedia(data, 'files/' + id) && isText(data.name, 255)
        && (data.extension == null || data.extension.matches('[a-z0-9]{1,10}'))
        && data.category in ['contract', 'certificate', 'document'] && maybeDay(data.expires_on)
        && (data.rfp_id == null ? isAtClientsSite(data) : data.get('site_id', null) == null)
        && (data.person_id == null ? isFiledInFolder(data) : isFiledAboutSomeone(data))
        && [data.original_id, data.replaces_id, data.successor_id, data.superseded, data.person_left]
          == [id, null, null, false, false];
    }

    // Owners' own updates

    function changesOnly(fields) {
      return request.resource.data.updated_at == request.time
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields.concat(['updated_at']));
    }

    // An upload never goes back, and a tombstone has no state to move.
    function isOwnUpload() {
      let before = resource.data.upload_state;
      let after = request.resource.data.upload_state;
      return isStaff() && isMe(resource.data.uploaded_by)
        && (after == before || (before in ['pending', 'failed'] && after in ['uploaded', 'failed']));
    }

    function isClockTime(value) { return value.matches('([01]\\d|2[0-3]):[0-5]\\d'); }

    function isOwnProfile(data, id) {
      return changesOnly(['full_name', 'phone', 'language', 'avatar_path'])
        && isText(data.full_name, 120) && maybePhone(data.phone) && data.language in ['en', 'es', null]
        && (data.avatar_path == null
          || data.avatar_path.matches('profiles/' + id + '/photos/[A-Za-z0-9-]{1,64}'));
    }

    function isOwnSettings(data) {
      let quiet = data.quiet_hours;
      return isMe(data.user_id) && changesOnly(['muted_types', 'quiet_hours', 'notifications_read_at'])
        && data.muted_types is list && data.muted_types.size() <= 4
        && data.muted_types.hasOnly(['assignment', 'ticket_update', 'due_soon', 'overdue'])
        && (quiet == null || (quiet.size() == 3 && isClockTime(quiet.from) && isClockTime(quiet.to)
          && isText(quiet.zone, 64)))
        && maybeTime(data.notifications_read_at);
    }

    // Tickets and work orders

    function seesTicket(ticket) {
      return isDeskStaff() || (isStaff() && (isMe(ticket.assignee_id) || isMe(ticket.created_by)));
    }
    function seesOrder(order) {
      return isDeskStaff()
        || (isStaff() && (request.auth.uid in order.assignee_ids || isMe(order.created_by)));
    }
    function sees(jobs, id) {
      return stored(jobs, id) != null
        && ((jobs == 'tickets' && seesTicket(stored(jobs, id)))
          || (jobs == 'workOrders' && seesOrder(stored(jobs, id))));
    }
    // What was done offline still lands after its author was taken off the job.
    function wasAssigned(jobs, id) {
      return isStaff() && request.auth.uid in stored(jobs, id).past_assignee_ids;
    }

    match /tickets/{id} {
      allow read: if seesTicket(resource.data);
      allow create: if isStaff() && isNewTicket(request.resource.data, id);

      match /photos/{photoId} {
        allow create: if (sees('tickets', id) || wasAssigned('tickets', id))
          && isNewPhoto(request.resource.data, photoId, 'tickets/' + id, [null]);
      }
    }

    match /workOrders/{id} {
      allow read: if seesOrder(resource.data);
      allow create: if isStaff() && isNewOrder(request.resource.data, id);

      match /photos/{photoId} {
        allow create: if (wasAssigned('workOrders', id) || (sees('workOrders', id)
            && (isManager() || request.auth.uid in stored('workOrders', id).assignee_ids)))
          && isNewPhoto(request.resource.data, photoId, 'workOrders/' + id, ['before', 'after']);
      }

      match /ticks/{tickId} {
        allow read: if sees('workOrders', id);
      }
    }

    match /visits/{id} {
      allow read: if isDeskStaff() || (isStaff() && isMe(resource.data.user_id));
    }

    function seesInspection(inspection) {
      return isDeskStaff() || (isStaff() && request.auth.uid in inspection.crew_ids);
    }

    match /inspections/{id} {
      allow read: if seesInspection(resource.data);
      allow create: if isDeskStaff() && isNewInspection(request.resource.data, id);

      match /photos/{photoId} {
        allow read: if seesInspection(stored('inspections', id));
        allow create: if isStaff() && isMe(stored('inspections', id).created_by)
          && photoId in stored('inspections', id).photo_ids
          && isNewPhoto(request.resource.data, photoId, 'inspections/' + id, [null]);
      }
    }

    match /scorecards/{id} {
      allow read: if isDeskStaff();
    }

    match /companySettings/{id} {
      allow read: if isStaff();
    }

    match /approvals/{id} {
      allow read: if isDeskStaff();
    }

    match /carryovers/{id} {
      allow read: if isDeskStaff();
    }

    match /workedDays/{id} {
      allow read: if isDeskStaff();
    }

    match /concerns/{id} {
      allow read: if isDeskStaff() || (isStaff() && isMe(resource.data.user_id));
      allow create: if isStaff() && isNewConcern(request.resource.data, id);
    }

    match /series/{id} {
      allow read: if isDeskStaff();
      allow create: if isManager() && isNewSeries(request.resource.data, id);
    }

    match /scopeTemplates/{id} {
      allow read: if isDeskStaff();
      allow create: if isDeskStaff() && isNewTemplate(request.resource.data, id);
    }

    match /supplyItems/{id} {
      allow read: if isStaff();
      allow create: if isDeskStaff() && isNewSupplyItem(request.resource.data, id);
    }

    match /absences/{id} {
      allow read: if isDeskStaff() || (isStaff() && isMe(resource.data.user_id));
      allow create: if isManager() && isNewAbsence(request.resource.data, id);
    }

    match /closures/{id} {
      allow read: if isDeskStaff();
      allow create: if isManager() && isNewClosure(request.resource.data, id);
    }

    // Authors may always get their own, which is how a phone confirms a write whose reply was lost.
    match /{jobs}/{id}/comments/{commentId} {
      allow read: if sees(jobs, id);
      allow get: if isStaff() && isMe(resource.data.author_id);
      allow create: if (sees(jobs, id) || wasAssigned(jobs, id))
        && isNew(request.resource.data, commentId, 'author_id', ['body'], [])
        && isText(request.resource.data.body, 2000);
    }

    // Nothing that arrives late takes away what an order held when it was completed.
    function replacesCompletedCaption(jobs, id) {
      let caption = resource.data.get('caption', null);
      return jobs == 'workOrders' && caption != null && request.resource.data.get('caption', null) != caption
        && stored(jobs, id).status == 'completed' && resource.data.created_at <= stored(jobs, id).completed_at;
    }

    match /{jobs}/{id}/photos/{photoId} {
      allow read: if sees(jobs, id);
      allow get: if isStaff() && isMe(resource.data.uploaded_by) && jobs != 'guides';
      allow update: if isOwnUpload() && changesOnly(['caption', 'upload_state'])
        && (jobs != 'guides' || isDeskStaff())
        && (jobs != 'inspections' || changesOnly(['upload_state']))
        && maybeText(request.resource.data.get('caption', null), 200) && !replacesCompletedCaption(jobs, id);
    }

    match /{jobs}/{id}/activity/{entryId} {
      allow read: if sees(jobs, id);
    }

    // Everything else

    match /formerStaff/{id} {
      allow read: if isStaff();
    }

    match /profiles/{id} {
      allow read: if isStaff();
      // So that a phone can learn that its account is not active.
      allow get: if isMe(id) && (resource == null || resource.data.active != true);
      allow update: if isStaff() && isMe(id) && isOwnProfile(request.resource.data, id);

      match /photos/{photoId} {
        allow create: if isStaff() && isMe(id)
          && isNewPhoto(request.resource.data, photoId, 'profiles/' + id, [null]);
      }
    }

    match /personnel/{id} {
      allow read: if isDeskStaff();
    }

    match /tasks/{id} {
      allow read: if isStaff() && isMe(resource.data.owner_id);
      allow create: if isStaff() && isNewTask(request.resource.data, id);
    }

    match /clients/{id} {
      allow read: if isStaff();
      allow create: if isDeskStaff() && isNewClient(request.resource.data, id);
    }

    match /sites/{id} {
      allow read: if isStaff();
      allow create: if isDeskStaff() && isNewSite(request.resource.data, id);
    }

    function seesGuide(guide) { return isStaff() && request.auth.uid in guide.reader_ids; }

    match /guides/{id} {
      allow read: if isDeskStaff() || seesGuide(resource.data);

      match /photos/{photoId} {
        allow read: if isDeskStaff() || seesGuide(stored('guides', id));
        allow create: if isDeskStaff() && stored('guides', id) != null
          && isNewPhoto(request.resource.data, photoId, 'guides/' + id, [null]);
      }
    }

    match /rfps/{id} {
      allow read: if isDeskStaff();
      allow create: if isDeskStaff() && isNewRfp(request.resource.data, id);

      match /bids/{bidId} {
        allow read: if isDeskStaff();
        allow create: if isDeskStaff() && !stored('rfps', id).get('deleted', false)
          && isNewBid(request.resource.data, bidId);
      }
    }

    match /files/{id} {
      allow read: if isDeskStaff()
        || (isStaff() && (resource.data.field_visible == true || isMe(resource.data.reader_id)));
      allow create: if isStaff() && isNewFile(request.resource.data, id);
      allow update: if isOwnUpload() && changesOnly(['upload_state']);
    }

    match /hints/{id} {
      allow read: if isStaff() && (request.auth.uid in resource.data.user_ids
        || stored('profiles', request.auth.uid).role in resource.data.roles);
    }

    match /folders/{id} {
      allow read: if isDeskStaff() || (isStaff() && resource.data.audience == 'field');
    }

    match /notifications/{id} {
      allow read: if isStaff() && isMe(resource.data.user_id);
      allow update: if isStaff() && isMe(resource.data.user_id)
        && changesOnly(['read']) && request.resource.data.read is bool;
    }

    match /notificationSettings/{id} {
      allow read: if isStaff() && isMe(resource.data.user_id);
      allow update: if isStaff() && isOwnSettings(request.resource.data);
    }

    match /deviceTokens/{id} {
      function isOwnToken(data) {
        return isMe(data.user_id) && id.matches(request.auth.uid + '_[A-Za-z0-9-]{1,64}')
          && data.keys().toSet() == ['user_id', 'token', 'platform', 'secret', 'updated_at'].toSet()
          && isText(data.token, 1024) && data.platform in ['ios', 'android']
          && isId(data.secret) && data.secret.size() >= 32 && data.updated_at == request.time;
      }
      allow get: if isStaff() && isMe(resource.data.user_id);
      allow create, update: if isStaff() && isOwnToken(request.resource.data);
    }

    // The id is the user's, and only a rejected request may be made again: one pending at most.
    match /deletionRequests/{id} {
      function isOwnRequest() {
        return isStaff() && isMe(id) && request.resource.data == {
          'user_id': id, 'status': 'pending', 'processed_at': null, 'reason': null,
          'requested_at': request.time, 'updated_at': request.time
        };
      }
      allow read: if iAm(['admin']) || (isStaff() && isMe(resource.data.user_id));
      allow get: if isStaff() && isMe(id);
      allow create: if isOwnRequest();
      allow update: if isOwnRequest() && resource.data.status == 'rejected';
    }

    match /adminLog/{id} {
      allow read: if iAm(['admin']);
    }
  }
}
