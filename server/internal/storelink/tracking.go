package storelink

import (
	"slices"
	"strings"
)

// Changing these lists changes the keys, which each store's next import rewrites.
var (
	trackingPrefixes = []string{"utm_", "mc_", "mtm_", "pk_", "gad_", "pd_rd_", "pf_rd_", "_hs"}
	trackingNames    = []string{
		// Advertising and analytics.
		"gclid", "gclsrc", "gbraid", "wbraid", "dclid", "srsltid", "fbclid", "msclkid", "ttclid",
		"twclid", "yclid", "igshid", "igsh", "epik", "_ga", "_gl",
		// Affiliate networks.
		"awc", "clickref", "irclickid", "cjevent", "tduid", "aff_id", "affid",
		"ascsubtag", "linkcode", "linkid", "camp", "creative",
		// Referrers, and the search that led to the page.
		"ref", "ref_", "referrer", "social_share", "psc", "th", "qid", "sr", "crid", "sprefix",
		"keywords", "dib", "dib_tag", "content-id", "_encoding", "spm", "_pos", "_sid", "_ss", "_psq",
	}
)

func isTrackingParameter(name string) bool {
	name = strings.ToLower(name)
	hasPrefix := func(prefix string) bool { return strings.HasPrefix(name, prefix) }
	return slices.Contains(trackingNames, name) || slices.ContainsFunc(trackingPrefixes, hasPrefix)
}
