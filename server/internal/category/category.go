// Package category defines the product categories and maps Google's product taxonomy to them.
package category

// Category is one of the app's product categories.
type Category struct {
	ID string
	// ReducedVAT is true when the category usually has a reduced VAT rate.
	ReducedVAT bool
}

// OtherID is the category of products that fit no other.
const OtherID = "other"

// All lists the categories in display order.
var All = []Category{
	{ID: "electronics"},
	{ID: "home"},
	{ID: "kitchen"},
	{ID: "toys"},
	{ID: "sports"},
	{ID: "fashion"},
	{ID: "beauty"},
	{ID: "diy"},
	{ID: "books", ReducedVAT: true},
	{ID: "food", ReducedVAT: true},
	{ID: OtherID},
}
