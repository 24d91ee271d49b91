export const appendSql = /* sql */ `
create type append_request as (
  plot_id uuid,
  sender_id uuid,
  client_id text collate "C",
  kind message_kind,
  text text,
  media_keys uuid[],
  duration_sec double precision,
  waveform jsonb,
  is_sent_as_not_crop boolean,
  reply_to_message_id uuid,
  reply_to_treatment_id uuid,
  event jsonb,
  is_correction boolean,
  composed_at timestamptz(3)
);

-- outcome is 'appended', 'duplicate' or an API error code.
create type append_result as (
  outcome text,
  retry_after_seconds integer,
  id uuid,
  sequence integer,
  revision integer,
  season text,
  created_at timestamptz(3),
  sender_name text,
  sender_kind sender_kind,
  farmer_id uuid,
  advisor_id text,
  is_plot_changed boolean,
  is_status_changed boolean
);

-- The calendar year of instant in the farmer's time zone, which matters only around New Year.
create function get_season(instant timestamptz, farmer_id uuid)
returns text language plpgsql stable as $$
declare
  utc_time timestamp := instant at time zone 'UTC';
begin
  if date_part('doy', utc_time) not between 2 and 364 then
    begin
      return (select to_char(instant at time zone time_zone, 'YYYY') from users where id = farmer_id);
    exception when invalid_parameter_value then
      null; -- ICU knows a few zone names that PostgreSQL does not.
    end;
  end if;
  return date_part('year', utc_time);
end $$;

-- Appends a message of any kind and applies its effects to the plot. A refusal writes nothing.
-- Lock order, here and in every transaction: user, plot, then the plot's other rows.
create function append_message(request append_request, rate_maximum integer, rate_window_sec integer)
returns append_result language plpgsql as $$
declare
  result append_result;
  plot plots;
  is_panel_expert boolean;
  is_same_request boolean;
  event_type text := coalesce(request.event ->> 'type', '');
  is_report boolean;
  is_reply boolean;
  is_notification_due boolean;
  changed plots;
begin
  select name, users.is_panel_expert into result.sender_name, is_panel_expert
  from users where id = request.sender_id and deleted_at is null for key share;
  if not found then
    result.outcome := 'unauthorized';
    return result;
  end if;

  select * into plot from plots where id = request.plot_id for no key update;
  if can_view_plot(plot, request.sender_id, is_panel_expert) is not true then
    result.outcome := 'notFound';
    return result;
  end if;
  result.farmer_id := plot.farmer_id;
  result.advisor_id := plot.advisor_id;

  -- This statement's snapshot follows the lock, so it sees a concurrent duplicate.
  select id, plot_id = request.plot_id and kind = request.kind into result.id, is_same_request
  from messages where sender_id = request.sender_id and client_id = request.client_id;
  if found then
    result.outcome := case when is_same_request then 'duplicate' else 'clientIdConflict' end;
  elsif plot.is_read_only then
    result.outcome := 'plotReadOnly';
  elsif request.kind in ('photo', 'voice')
    or num_nonnulls(request.reply_to_message_id, request.reply_to_treatment_id) > 0 then
    result.outcome := check_message_references(request);
  end if;
  if result.outcome is not null then
    return result;
  end if;

  result.retry_after_seconds := consume_rate_limit(
    'messagesPerUser:' || request.sender_id, 1, rate_maximum, rate_window_sec);
  if result.retry_after_seconds > 0 then
    result.outcome := 'rateLimited';
    return result;
  end if;

  result.outcome := 'appended';
  result.id := gen_random_uuid();
  result.sequence := plot.last_sequence + 1;
  result.revision := plot.revision + 1;
  result.created_at := clock_timestamp();
  result.season := get_season(result.created_at, plot.farmer_id);
  result.sender_kind := case when request.sender_id = plot.farmer_id then 'farmer'::sender_kind
    when is_panel_expert then 'panel' else 'technician' end;

  insert into messages (
    id, plot_id, sequence, revision, sender_id, sender_kind, sender_ordinal, client_id, kind, text,
    duration_sec, waveform, is_sent_as_not_crop, reply_to_message_id, reply_to_treatment_id, event,
    season, composed_at, created_at
  ) values (
    result.id, plot.id, result.sequence, result.revision, request.sender_id, result.sender_kind,
    1 + coalesce((select sender_ordinal from messages
      where plot_id = plot.id and sender_id = request.sender_id order by sequence desc limit 1), 0),
    request.client_id, request.kind, request.text, request.duration_sec, request.waveform,
    request.is_sent_as_not_crop is true, request.reply_to_message_id, request.reply_to_treatment_id,
    request.event, result.season, request.composed_at, result.created_at
  );

  is_report := result.sender_kind = 'farmer' and request.kind in ('text', 'photo', 'voice');
  is_reply := result.sender_kind <> 'farmer' and request.kind <> 'system';
  -- A message that arrives before the pending job is due shares that job.
  is_notification_due := request.kind <> 'system' and request.is_correction is not true
    and (plot.notification_due_at > result.created_at) is not true;

  changed.closed_at := case when event_type = 'plotClosed' then result.created_at
    when not is_report and event_type <> 'plotReopened' then plot.closed_at end;
  changed.awaiting_reply_since := case
    when is_report then coalesce(plot.awaiting_reply_since, result.created_at)
    when not is_reply and event_type <> 'plotClosed' then plot.awaiting_reply_since end;
  changed.correction_sequence := case
    when request.is_correction or event_type = 'recommendationWithdrawn' then result.sequence
    else plot.correction_sequence end;
  changed.archived := plot.archived
    and not (is_report or is_reply or event_type = 'recommendationWithdrawn');
  changed.notification_due_at := case when is_notification_due
    then result.created_at + interval '3 seconds' else plot.notification_due_at end;
  result.is_status_changed := (changed.closed_at is null) <> (plot.closed_at is null);
  result.is_plot_changed := result.is_status_changed
    or (changed.awaiting_reply_since, changed.correction_sequence, changed.archived)
      is distinct from (plot.awaiting_reply_since, plot.correction_sequence, plot.archived);

  update plots set
    last_sequence = result.sequence,
    last_report_sequence = case when is_report then result.sequence else last_report_sequence end,
    revision = result.revision,
    version = version + result.is_plot_changed::integer,
    closed_at = changed.closed_at,
    awaiting_reply_since = changed.awaiting_reply_since,
    correction_sequence = changed.correction_sequence,
    archived = changed.archived,
    notification_due_at = changed.notification_due_at
  where id = plot.id;

  if request.kind in ('photo', 'voice') then
    update media set message_id = result.id, position = array_position(request.media_keys, key)
    where key = any(request.media_keys);
  end if;
  if is_report and request.kind = 'photo' then
    perform graphile_worker.add_job('analyze-report', json_build_object('messageId', result.id),
      priority => 1);
  end if;
  if is_notification_due then
    perform graphile_worker.add_job('notify-unread', json_build_object('plotId', plot.id),
      run_at => changed.notification_due_at);
  elsif event_type = 'plotClosed' then
    perform graphile_worker.add_job('notify-plot-closed', json_build_object('plotId', plot.id));
  elsif event_type = 'recommendationWithdrawn' then
    perform graphile_worker.add_job('notify-withdrawal',
      json_build_object('recommendationId', request.event -> 'recommendationId'));
  end if;
  return result;
end $$;

-- Locks the uploads of request. Returns the error code for an invalid upload or quote, or null.
create function check_message_references(request append_request)
returns text language sql as $$
  select case
    when request.reply_to_message_id is not null and not exists (select from messages
      where id = request.reply_to_message_id and plot_id = request.plot_id) then 'notFound'
    when request.reply_to_treatment_id is not null and not exists (select from treatment_items
      where id = request.reply_to_treatment_id and plot_id = request.plot_id) then 'notFound'
    when count(*) < cardinality(request.media_keys) then 'mediaNotFound'
    when bool_or(kind <> request.kind) then 'unsupportedMediaType'
    when count(message_id) > 0 then 'mediaAlreadyAttached'
  end
  from (select kind, message_id from media
    where key = any(request.media_keys) and uploader_id = request.sender_id
    order by key for update) as uploads
$$;

-- Appends several messages in one transaction. It fails instead of waiting for a lock, so that a
-- locked plot delays no other and a batch never deadlocks with another transaction.
create function append_message_batch(requests json, rate_maximum integer, rate_window_sec integer)
returns setof append_result language plpgsql set lock_timeout = '50ms' as $$
declare
  request append_request;
begin
  for request in select * from json_populate_recordset(null::append_request, requests) loop
    return next append_message(request, rate_maximum, rate_window_sec);
  end loop;
end $$;
`;
