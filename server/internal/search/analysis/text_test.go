package analysis_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"pricehop/internal/search/analysis"
)

func TestParseRemovesCaseAndAccents(t *testing.T) {
	assert.Equal(t, "sluchawki weiss oeuf ol izmir καφεσ m2", analysis.Parse("Słuchawki WEIẞ Œuf Øl İzmir Καφές m²").GetKey())
}

func TestParseKeepsWordWithCombiningAccentWhole(t *testing.T) {
	text := analysis.Parse("Kopfho\u0308rer")

	assert.Equal(t, "kopfhorer", text.Word(0))
	assert.Equal(t, "kopfhörer", text.Format(0, 1))
}

func TestParseTruncatesLongWord(t *testing.T) {
	assert.Len(t, analysis.Parse(strings.Repeat("a", 5000)).Word(0), 64)
}

func TestFindTermMatchesWholeWordsOnly(t *testing.T) {
	_, _, found := analysis.Parse("Portable Tablet").FindTerm("table")

	assert.False(t, found)
}

func TestListTermsJoinsCompoundsAndModelNumbers(t *testing.T) {
	assert.Equal(t,
		[]string{"t", "shirt", "wh", "wh1000", "1000", "tshirt"},
		analysis.Parse("T-Shirt WH 1000").ListTerms())
}

func TestFindHeadSkipsColourAndDescription(t *testing.T) {
	index, _ := analysis.Parse("Acme Desk Lamp Black with Clamp").FindHead("en", nil)

	assert.Equal(t, 2, index)
}

func TestFindHeadSkipsBrandAndModelNumberInFrench(t *testing.T) {
	index, _ := analysis.Parse("Sony MDR-ZX110 Casque pliable").FindHead("fr", []analysis.Text{analysis.Parse("Sony")})

	assert.Equal(t, 3, index)
}

func FuzzAnalysisAcceptsAnyText(f *testing.F) {
	f.Add("Sony WH-1000XM5, 1,5 m für \xff\u0308½")
	f.Fuzz(func(t *testing.T, source string) {
		text := analysis.Parse(source)
		text.FindHead("en", nil)
		for _, term := range text.ListTerms() {
			_, _, found := text.FindTerm(term)
			assert.True(t, found, term)
		}
		for _, phrase := range text.ListPhrases() {
			assert.NotEmpty(t, analysis.Parse(phrase.Text).GetKey())
		}
	})
}
