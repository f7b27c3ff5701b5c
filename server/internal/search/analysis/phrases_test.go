package analysis_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"pricehop/internal/search/analysis"
)

func listPhraseTexts(title string) []string {
	var texts []string
	for _, phrase := range analysis.Parse(title).ListPhrases() {
		texts = append(texts, phrase.Text)
	}
	return texts
}

func TestPhraseHasStopWordOnlyInTheMiddle(t *testing.T) {
	assert.Equal(t, []string{"machine", "machine à café", "café"}, listPhraseTexts("Machine à café"))
}

func TestPhraseEndsAtPunctuation(t *testing.T) {
	assert.Equal(t, []string{"kettle", "black"}, listPhraseTexts("Kettle (Black)"))
}

func TestPhraseLeavesOutQuantity(t *testing.T) {
	assert.Equal(t, []string{"kettle"}, listPhraseTexts("Kettle 1.7 l"))
}

func TestPhraseCanEndWithNumber(t *testing.T) {
	assert.Equal(t, []string{"iphone", "iphone 15"}, listPhraseTexts("iPhone 15"))
}

func TestPhraseCanBeThePartOfACompound(t *testing.T) {
	assert.Equal(t, []string{"bluetooth-kopfhörer", "kopfhörer"}, listPhraseTexts("Bluetooth-Kopfhörer"))
}
