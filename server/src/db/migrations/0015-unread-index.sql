-- Every open app polls its unread count.
create index on notifications (user_id) where read_at is null;
