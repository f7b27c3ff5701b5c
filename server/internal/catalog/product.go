package catalog

import (
	"cmp"
	"slices"
	"strconv"

	"pricehop/internal/api"
	"pricehop/internal/category"
	"pricehop/internal/gtin"
)

const defaultLanguage = "en"

// buildListing takes the offers of one product in any order; the result does not depend on that order.
func buildListing(rows []offerRow) api.Listing {
	slices.SortFunc(rows, func(a, b offerRow) int { return cmp.Compare(a.storeID, b.storeID) })
	listing := api.Listing{Product: buildProduct(rows), Offers: make([]api.Offer, len(rows))}
	for index, row := range rows {
		listing.Offers[index] = buildOffer(row, listing.Product.ID)
	}
	return listing
}

// buildProduct takes each field from the first of rows that has it. Rows that
// left their feed come last, because their titles and images are not maintained.
func buildProduct(rows []offerRow) api.Product {
	product := api.Product{ID: FormatProductID(rows[0].productID), Titles: map[string]string{}}
	if code, isGTIN := gtin.FromProductID(rows[0].productID); isGTIN {
		product.Barcode = new(code.String())
	}
	categoryIDs := make([]string, 0, len(rows))
	for _, listed := range []bool{true, false} {
		for _, row := range rows {
			if row.listed != listed {
				continue
			}
			product.Title = cmp.Or(product.Title, row.title)
			product.Titles[row.language] = cmp.Or(product.Titles[row.language], row.title)
			product.ImageURL = cmp.Or(product.ImageURL, row.imageURL)
			categoryIDs = append(categoryIDs, row.categoryID)
		}
	}
	product.Title = cmp.Or(product.Titles[defaultLanguage], product.Title)
	product.CategoryID = SelectCategory(categoryIDs)
	return product
}

// FormatProductID returns the form of productID that the API publishes.
func FormatProductID(productID int64) string {
	return strconv.FormatInt(productID, 10)
}

// SelectCategory returns a product's category, given those of its offers: the most
// frequent one other than the fallback. A tie goes to the first in the alphabet.
func SelectCategory(categoryIDs []string) string {
	selectedID, selectedCount := category.OtherID, 0
	counts := map[string]int{}
	for _, id := range categoryIDs {
		if id == category.OtherID {
			continue
		}
		counts[id]++
		if counts[id] > selectedCount || (counts[id] == selectedCount && id < selectedID) {
			selectedID, selectedCount = id, counts[id]
		}
	}
	return selectedID
}
