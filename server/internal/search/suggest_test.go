package search_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSuggestNeedsTwoCharacters(t *testing.T) {
	pool := createTitles(t, "Kettle")

	assert.Equal(t, []string{}, suggestQueries(t, pool, "k"))
	assert.Equal(t, []string{"kettle"}, suggestQueries(t, pool, "ke"))
}

func TestSuggestReturnsShortPhrasesByFrequency(t *testing.T) {
	pool := createTitles(t, "Sony Wireless Headphones, Black", "Bose Wireless Headphones", "Acer Wireless Mouse")

	assert.Equal(t, []string{"wireless headphones", "wireless", "wireless mouse"}, suggestQueries(t, pool, "wi"))
}

func TestSuggestPrefersProductType(t *testing.T) {
	pool := createTitles(t, "Heavy Pan", "Studio Headphones")

	assert.Equal(t, []string{"heavy pan", "headphones", "heavy"}, suggestQueries(t, pool, "hea"))
}

func TestSuggestKeepsAccents(t *testing.T) {
	pool := createCatalog(t, offer{1, "pl", "Słuchawki bezprzewodowe", ""})

	assert.Equal(t, []string{"słuchawki", "słuchawki bezprzewodowe"}, suggestQueries(t, pool, "sluch"))
}

func TestSuggestMergesSpellingsOfOnePhrase(t *testing.T) {
	pool := createTitles(t, "Café", "CAFE", "café")

	assert.Equal(t, []string{"café"}, suggestQueries(t, pool, "caf"))
}

func TestSuggestReturnsAtMostEight(t *testing.T) {
	pool := createTitles(t, "cab, cable, cage, cake, camera, can, cap, car, card, case")

	assert.Len(t, suggestQueries(t, pool, "ca"), 8)
}

func TestSuggestCompletesBrand(t *testing.T) {
	pool := createCatalog(t, offer{1, "gb", "Kettle", "Russell Hobbs"})

	assert.Equal(t, []string{"russell", "russell hobbs"}, suggestQueries(t, pool, "rus"))
}

func TestSuggestIgnoresSeparatorsInModelNumbers(t *testing.T) {
	pool := createTitles(t, "Sony WH-1000XM5 Headphones", "Sony MDR-ZX110")

	assert.Equal(t, []string{"wh-1000xm5"}, suggestQueries(t, pool, "wh1000"))
	assert.Equal(t, []string{"wh-1000xm5"}, suggestQueries(t, pool, "wh 10"))
	assert.Equal(t, []string{"mdr-zx110"}, suggestQueries(t, pool, "mdrzx"))
}

func TestSuggestForgivesTypoInCompleteWord(t *testing.T) {
	pool := createTitles(t, "Wireless Headphones")

	assert.Equal(t, []string{"wireless headphones"}, suggestQueries(t, pool, "wirless head"))
}

func TestSuggestForgivesTypoInIncompleteWord(t *testing.T) {
	pool := createTitles(t, "Wireless Headphones")

	assert.Equal(t, []string{"headphones"}, suggestQueries(t, pool, "haedph"))
}

func TestSuggestCompletesWordsThatAreApartInTheTitle(t *testing.T) {
	pool := createTitles(t, "Sony WH-1000XM5 kabellose Kopfhörer", "Braun Kopfrasierer", "Sony Fernseher")

	assert.Equal(t, []string{"sony kopfhörer"}, suggestQueries(t, pool, "sony kopf"))
}

func TestSuggestCompletesToRareWordOfTheMatchingProduct(t *testing.T) {
	frequentWords := "casa, cascade, case, cash, casino, cask, cast, casual"
	pool := createTitles(t, frequentWords, frequentWords, "Sony Portable Cassette Player")

	assert.Equal(t, []string{"sony cassette"}, suggestQueries(t, pool, "sony cas"))
}

func TestSuggestCompletesOneLetterAfterAnotherWord(t *testing.T) {
	pool := createTitles(t, "Sony Portable Cassette Player", "Canon Camera")

	assert.Equal(t, []string{"sony cassette"}, suggestQueries(t, pool, "sony c"))
}

func TestSuggestDropsWordThatMatchesNothing(t *testing.T) {
	pool := createTitles(t, "Electric Kettle")

	assert.Equal(t, []string{"kettle"}, suggestQueries(t, pool, "zzzqqq ket"))
}

func TestSuggestReturnsNothingForUnknownWord(t *testing.T) {
	pool := createTitles(t, "Electric Kettle")

	assert.Equal(t, []string{}, suggestQueries(t, pool, "zzzqqq"))
}
