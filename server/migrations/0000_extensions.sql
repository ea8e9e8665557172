CREATE EXTENSION IF NOT EXISTS btree_gist WITH SCHEMA public;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS pg_trgm WITH SCHEMA public;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS unaccent WITH SCHEMA public;--> statement-breakpoint
-- Removes the differences that a search ignores: case, accents and character width. ICU lowercases
-- every script, whatever the database's locale.
CREATE FUNCTION fold_for_search(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(public.unaccent('public.unaccent'::regdictionary, normalize(value, NFKC)) COLLATE "und-x-icu") COLLATE "default";--> statement-breakpoint
-- Escapes after folding, because folding turns a full-width percent sign into a wildcard.
CREATE FUNCTION build_search_pattern(search text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN '%' || regexp_replace(public.fold_for_search(search), '([%_\\])', '\\\1', 'g') || '%';
