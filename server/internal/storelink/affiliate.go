// Package storelink tags and matches links to the stores' product pages. It never requests them.
package storelink

import (
	"net/url"
	"strings"
)

// SetAffiliateTag returns link with the query parameter set to tag. The other
// parameters keep their order and encoding. An empty tag leaves link unchanged.
func SetAffiliateTag(link, parameter, tag string) string {
	if tag == "" {
		return link
	}
	address, fragment, hasFragment := strings.Cut(link, "#")
	base, query, _ := strings.Cut(address, "?")
	tagPair := url.QueryEscape(parameter) + "=" + url.QueryEscape(tag)

	var pairs []string
	isTagged := false
	for pair := range strings.SplitSeq(query, "&") {
		name, _ := decodePair(pair)
		switch {
		case pair == "":
		case !strings.EqualFold(name, parameter):
			pairs = append(pairs, pair)
		case !isTagged:
			pairs = append(pairs, tagPair)
			isTagged = true
		}
	}
	if !isTagged {
		pairs = append(pairs, tagPair)
	}

	tagged := base + "?" + strings.Join(pairs, "&")
	if hasFragment {
		return tagged + "#" + fragment
	}
	return tagged
}

// decodePair splits "name=value". Unlike url.ParseQuery, it keeps a pair that
// holds a semicolon or a malformed escape, since the pair may identify the product.
func decodePair(pair string) (name, value string) {
	name, value, _ = strings.Cut(pair, "=")
	return decodeComponent(name), decodeComponent(value)
}

func decodeComponent(component string) string {
	decoded, err := url.QueryUnescape(component)
	if err != nil {
		return component
	}
	return decoded
}
