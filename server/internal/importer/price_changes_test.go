package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

const kettleWithFutureSale = kettle + ",15.00,2100-01-01/2100-01-31"

func TestEachChangeOfPriceOrAvailabilityIsRecorded(t *testing.T) {
	f := newFixture(t)

	f.importRows(germany, kettle)
	f.importRows(germany, "a,4006381333931,Kettle,18.00,in_stock")
	f.importRows(germany, "a,4006381333931,Kettle,18.00,out_of_stock")
	f.importRows(germany, kettle)
	f.importRows(germany, toaster)

	assert.Equal(t, []string{"2000", "1800", "null", "2000", "null"}, f.listKettlePrices())
}

func TestChangeOfTitleRecordsNoPrice(t *testing.T) {
	f := newFixture(t)
	f.importRows(germany, kettle)

	f.importRows(germany, "a,4006381333931,Steel kettle,20.00,in_stock")

	assert.Equal(t, []string{"2000"}, f.listKettlePrices())
}

func TestSaleBoundariesAheadAreRecorded(t *testing.T) {
	f := newFixture(t)

	f.importRows(germany, kettleWithFutureSale)

	assert.Equal(t, []string{"2000", "1500 from 2100-01-01", "2000 from 2100-02-01"}, f.listKettlePrices())
}

func TestCancelledSaleLeavesNoBoundaries(t *testing.T) {
	f := newFixture(t)
	f.importRows(germany, kettleWithFutureSale)

	f.importRows(germany, kettle)

	assert.Equal(t, []string{"2000"}, f.listKettlePrices())
}

func TestRemovedOfferLeavesNoBoundaries(t *testing.T) {
	f := newFixture(t)
	f.importRows(germany, kettleWithFutureSale)

	f.importRows(germany, toaster)

	assert.Equal(t, []string{"2000", "null"}, f.listKettlePrices())
}

func TestImportAfterAnExpiryRecordsAnOutage(t *testing.T) {
	f := newFixture(t)
	f.importRows(germany, kettle)
	f.Execute(`UPDATE stores SET confirmed_at = now() - interval '82 hours'`)

	f.importRows(germany, kettle)
	f.importRows(germany, kettle)

	assert.Equal(t, []string{"10:00:00"}, f.queryText(`SELECT date_trunc('hour', ends_at - starts_at)::text FROM store_outages`))
}
