package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"pricehop/internal/config"
)

const (
	kettleWithoutGTIN = "a,,Kettle,25.00,in_stock"
	// kettleFeedKey is the product id of the feed id "a" in the namespace "de".
	kettleFeedKey = "1986821440933400019"
)

func shareNamespace(store config.Store) config.Store {
	store.IDNamespace = "marketplace"
	return store
}

func (f fixture) listProductIDs() []string {
	f.t.Helper()
	return f.queryText(`SELECT product_id::text FROM offers WHERE listed ORDER BY store_id, product_id`)
}

func (f fixture) listAliases() []string {
	f.t.Helper()
	return f.queryText(`SELECT alias_id || ' -> ' || product_id FROM product_aliases`)
}

func TestProductWithoutAGTINHasAStableID(t *testing.T) {
	f := newFixture(t)

	f.importRows(germany, kettleWithoutGTIN)

	assert.Equal(t, []string{kettleFeedKey}, f.listProductIDs())
}

func TestEqualFeedIDsInSeparateNamespacesAreSeparateProducts(t *testing.T) {
	f := newFixture(t)

	f.importRows(germany, kettleWithoutGTIN)
	f.importRows(france, kettleWithoutGTIN)

	productIDs := f.listProductIDs()
	assert.NotEqual(t, productIDs[0], productIDs[1])
}

func TestPublishedIDBecomesAnAliasOfTheGainedGTIN(t *testing.T) {
	f := newFixture(t)
	f.importRows(germany, kettleWithoutGTIN)

	report := f.importRows(germany, kettle)

	assert.Equal(t, []string{kettleFeedKey + " -> 4006381333931"}, f.listAliases())
	assert.Equal(t, []string{"de Kettle 2000"}, f.listOffers())
	assert.Zero(t, report.RemovedCount)
}

func TestHistoryFollowsAProductThatGainsAGTIN(t *testing.T) {
	f := newFixture(t)
	f.importRows(germany, kettleWithoutGTIN)

	f.importRows(germany, kettle)

	assert.Equal(t, []string{"2500", "2000"}, f.listKettlePrices())
}

func TestBothIDsAreQueuedForSearchWhenAProductGainsAGTIN(t *testing.T) {
	f := newFixture(t)
	f.importRows(germany, kettleWithoutGTIN)
	f.Execute(`TRUNCATE search_index_queue`)

	f.importRows(germany, kettle)

	assert.ElementsMatch(t, []string{"4006381333931", kettleFeedKey},
		f.queryText(`SELECT product_id::text FROM search_index_queue`))
}

func TestRowThatGainsAGTINWhichTheStoreAlreadyListsIsMerged(t *testing.T) {
	f := newFixture(t)
	const otherRow = "z,4006381333931,Kettle,22.00,in_stock"
	f.importRows(germany, kettleWithoutGTIN, otherRow)

	f.importRows(germany, kettle, otherRow)

	assert.Equal(t, []string{"de Kettle 2000"}, f.listOffers())
	assert.Equal(t, []string{"2200", "2000"}, f.listKettlePrices())
}

func TestAliasFollowsACorrectedGTIN(t *testing.T) {
	f := newFixture(t)
	f.importRows(germany, kettleWithoutGTIN)
	f.importRows(germany, "a,96385074,Kettle,20.00,in_stock")

	f.importRows(germany, kettle)

	assert.Equal(t, []string{kettleFeedKey + " -> 4006381333931"}, f.listAliases())
}

func TestFeedIDSharedByDifferentProductsBecomesNoAlias(t *testing.T) {
	f := newFixture(t)
	f.importRows(germany, kettleWithoutGTIN)

	f.importRows(germany, kettleWithoutGTIN, "a,4311501062449,Toaster,30.00,in_stock")

	assert.Equal(t, []string{"de Kettle 2500", "de Toaster 3000"}, f.listOffers())
}

func TestSharedNamespaceAppliesAGTINToAStoreImportedEarlier(t *testing.T) {
	f := newFixture(t)

	f.importRows(shareNamespace(france), kettleWithoutGTIN)
	f.importRows(shareNamespace(germany), kettle)

	assert.Equal(t, []string{"4006381333931", "4006381333931"}, f.listProductIDs())
}

func TestSharedNamespaceAppliesAGTINToAStoreImportedLater(t *testing.T) {
	f := newFixture(t)

	f.importRows(shareNamespace(germany), kettle)
	f.importRows(shareNamespace(france), kettleWithoutGTIN)

	assert.Equal(t, []string{"4006381333931", "4006381333931"}, f.listProductIDs())
}
