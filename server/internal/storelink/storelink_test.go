package storelink_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pricehop/internal/storelink"
)

func TestSetAffiliateTagChangesOnlyTheTag(t *testing.T) {
	for link, expected := range map[string]string{
		"https://shop.example/p/1":                          "https://shop.example/p/1?tag=ours",
		"https://shop.example/p/1?tag=other&size=m#reviews": "https://shop.example/p/1?tag=ours&size=m#reviews",
		"https://shop.example/p/1?tag=a&TAG=b&%74ag=c":      "https://shop.example/p/1?tag=ours",
		"https://shop.example/p?q=a;b&z=%zz&hashtag=1":      "https://shop.example/p?q=a;b&z=%zz&hashtag=1&tag=ours",
		"https://shop.example/p/1#top?tag=x":                "https://shop.example/p/1?tag=ours#top?tag=x",
	} {
		assert.Equal(t, expected, storelink.SetAffiliateTag(link, "tag", "ours"))
	}
}

func TestSetAffiliateTagEscapesTheTag(t *testing.T) {
	assert.Equal(t, "https://shop.example/?a=x%26y", storelink.SetAffiliateTag("https://shop.example/", "a", "x&y"))
}

func computeKey(t *testing.T, link string) int64 {
	t.Helper()
	key, err := storelink.ComputeKey(link, "tag")
	require.NoError(t, err)
	return key
}

func TestComputeKeyIsEqualForLinksToTheSamePage(t *testing.T) {
	expected := computeKey(t, "https://shop.example/p/1?color=red&size=m")
	for _, link := range []string{
		"http://shop.example/p/1?color=red&size=m",
		"HTTPS://WWW.Shop.Example/p/1/?color=red&size=m",
		"https://shop.example/p/1?size=m&color=%72ed#reviews",
		"https://shop.example/p/1?tag=other&color=red&size=m",
		"https://shop.example/p/1/ref=sr_1?color=red&size=m&utm_source=mail&gclid=1",
	} {
		assert.Equal(t, expected, computeKey(t, link), link)
	}
}

func TestComputeKeyDiffersForOtherPages(t *testing.T) {
	key := computeKey(t, "https://shop.example/p/a?variant=1")
	for _, link := range []string{
		"https://shop.example/p/a?variant=2",
		"https://shop.example/p/A?variant=1",
		"https://other.example/p/a?variant=1",
	} {
		assert.NotEqual(t, key, computeKey(t, link), link)
	}
}

func TestComputeKeyRejectsOtherSchemesAndRelativeLinks(t *testing.T) {
	for _, link := range []string{"", "/p/1", "shop.example/p/1", "javascript:alert(1)", "ftp://shop.example/1", "https://"} {
		_, err := storelink.ComputeKey(link, "tag")
		assert.ErrorIs(t, err, storelink.ErrInvalid, link)
	}
}
