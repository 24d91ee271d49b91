export const rateLimitsSql = /* sql */ `
-- Unlogged: a database crash only resets the counters.
create unlogged table rate_limits (
  key text primary key,
  consumed bigint not null,
  expires_at timestamptz not null
) with (fillfactor = 50);

-- Adds amount to a fixed-window counter. Returns 0 if it fits under maximum; otherwise adds
-- nothing and returns the seconds until the window ends.
create function consume_rate_limit(limit_key text, amount bigint, maximum bigint, window_sec integer)
returns integer language plpgsql as $$
begin
  if amount > maximum then
    return window_sec;
  end if;
  insert into rate_limits as counter
  values (limit_key, amount, now() + make_interval(secs => window_sec))
  on conflict (key) do update set
    consumed = amount + case when counter.expires_at > now() then counter.consumed else 0 end,
    expires_at = case when counter.expires_at > now()
      then counter.expires_at else excluded.expires_at end
  where counter.expires_at <= now() or counter.consumed + amount <= maximum;
  if found then
    return 0;
  end if;
  return (select greatest(1, ceil(extract(epoch from expires_at - now())))
    from rate_limits where key = limit_key);
end $$;
`;
