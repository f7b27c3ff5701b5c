package search

import "pricehop/internal/search/analysis"

// A posting is a document number with the length class of its shortest title in
// the high bits. A bitmap of postings therefore lists short titles first, and
// those are the ones that a query describes most completely.
const (
	numberBits          = 28
	numberMask          = 1<<numberBits - 1
	wordsPerLengthClass = 2
	maxLengthClass      = 7
)

// headPrefix marks the additional term for a word that is a title's product type.
const headPrefix = "^"

// headPhraseWeight suggests a phrase that names the product type before one that only describes it.
const headPhraseWeight = 3

// analyzedDocument is what a document contributes to search_postings and search_phrases.
type analyzedDocument struct {
	posting uint32
	terms   map[string]bool
	// phrases maps a phrase to its weight.
	phrases map[string]int32
}

func analyzeDocument(source document) analyzedDocument {
	analyzed := analyzedDocument{terms: map[string]bool{}, phrases: map[string]int32{}}
	brands := source.parseBrands()
	for _, brand := range brands {
		analyzed.addText(parsedTitle{Text: brand})
	}
	lengthClass := maxLengthClass
	for index, text := range source.titles {
		title := newParsedTitle(analysis.Parse(text), source.languages[index], brands)
		analyzed.addText(title)
		if title.hasHead {
			analyzed.terms[headPrefix+title.Word(title.head)] = true
		}
		lengthClass = min(lengthClass, title.Len()/wordsPerLengthClass)
	}
	analyzed.posting = uint32(lengthClass)<<numberBits | source.number
	return analyzed
}

func (a analyzedDocument) addText(text parsedTitle) {
	for _, term := range text.ListTerms() {
		a.terms[term] = true
	}
	for _, phrase := range text.ListPhrases() {
		weight := int32(1)
		if text.hasHeadIn(phrase.Start, phrase.End) {
			weight = headPhraseWeight
		}
		a.phrases[phrase.Text] = max(a.phrases[phrase.Text], weight)
	}
}
