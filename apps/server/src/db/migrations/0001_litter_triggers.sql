-- However a row loses its folder (a delete, a cascade or a new cut-out), the same transaction lists
-- the folder for removal, so no code path and no crash can leave files behind.
CREATE FUNCTION list_folder_as_litter() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.folder IS NOT NULL AND OLD.folder IS DISTINCT FROM NEW.folder THEN
    INSERT INTO litter (folder, due_at) VALUES (OLD.folder, 'epoch');
  END IF;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER assets_litter AFTER DELETE OR UPDATE OF folder ON assets
  FOR EACH ROW EXECUTE FUNCTION list_folder_as_litter();
--> statement-breakpoint
CREATE TRIGGER products_litter AFTER DELETE OR UPDATE OF folder ON products
  FOR EACH ROW EXECUTE FUNCTION list_folder_as_litter();
--> statement-breakpoint
CREATE TRIGGER catalogues_litter AFTER DELETE OR UPDATE OF folder ON catalogues
  FOR EACH ROW EXECUTE FUNCTION list_folder_as_litter();
