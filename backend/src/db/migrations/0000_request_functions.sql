-- Who a transaction acts for. Policies trust these two settings, and look the role up themselves.
CREATE FUNCTION act_as(person uuid, household uuid) RETURNS text LANGUAGE sql
RETURN set_config('porchnote.user_id', coalesce(person::text, ''), true)
  || set_config('porchnote.household_id', coalesce(household::text, ''), true);
--> statement-breakpoint
CREATE FUNCTION request_user() RETURNS uuid LANGUAGE sql STABLE
RETURN nullif(current_setting('porchnote.user_id', true), '')::uuid;
--> statement-breakpoint
-- Null for anyone but an active member. It runs as its owner, since the memberships' policy calls it.
CREATE FUNCTION request_role() RETURNS text LANGUAGE plpgsql STABLE
SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN (
    SELECT role FROM memberships
    WHERE user_id = request_user()
      AND household_id = nullif(current_setting('porchnote.household_id', true), '')::uuid
      AND status = 'active'
  );
END $$;
--> statement-breakpoint
CREATE FUNCTION request_household() RETURNS uuid LANGUAGE sql STABLE
RETURN CASE WHEN request_role() IS NOT NULL
  THEN nullif(current_setting('porchnote.household_id', true), '')::uuid END;
--> statement-breakpoint
CREATE FUNCTION request_manages() RETURNS boolean LANGUAGE sql STABLE
RETURN coalesce(request_role() IN ('owner', 'copilot'), false);
--> statement-breakpoint
-- An update or a delete that a policy forbids just touches no row. This makes it fail.
CREATE FUNCTION require_rows(touched bigint, expected integer) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF touched <> expected THEN
    RAISE insufficient_privilege USING MESSAGE = format('wrote %s of %s rows', touched, expected);
  END IF;
END $$;
