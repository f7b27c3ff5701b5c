package importer

import "context"

// lockStore precedes the download, so an older feed never replaces a newer one.
func (t *transaction) lockStore(ctx context.Context) error {
	return t.execute(ctx, `SELECT pg_advisory_xact_lock(hashtextextended('importer.store.' || @store_id, 0))`)
}

// lockCatalog makes imports apply one at a time, since an alias moves other stores' offers too.
func (t *transaction) lockCatalog(ctx context.Context) error {
	if err := t.execute(ctx, `SELECT pg_advisory_xact_lock(hashtextextended('importer.catalog', 0))`); err != nil {
		return err
	}
	// now() is the start of the transaction, before the download and the wait for the locks.
	return t.tx.QueryRow(ctx, `SELECT clock_timestamp()`).Scan(&t.appliedAt)
}
