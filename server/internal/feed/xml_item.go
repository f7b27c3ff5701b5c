package feed

import (
	"cmp"
	"encoding/xml"
	"fmt"
	"strings"
)

const (
	googleNamespace = "http://base.google.com/ns/1.0"
	// baseNamespaceRank lets <g:id> win over Atom's own <id>.
	baseNamespaceRank = 100
)

func (r *xmlReader) readItem(target *record) error {
	return r.visitChildren(func(child xml.StartElement) error {
		if isItem(child.Name) {
			return fmt.Errorf("the <%s> at line %d is not closed", child.Name.Local, target.line)
		}
		bindings := r.bindings[normalizeName(child.Name.Local)]
		isGoogle := child.Name.Space == googleNamespace
		if len(bindings) == 0 || (!isGoogle && child.Name.Space != r.baseNamespace) {
			return r.decoder.Skip()
		}
		if child.Name.Local == "shipping" {
			return r.readShipping(target)
		}
		text, err := r.readText()
		for _, source := range bindings {
			if !isGoogle {
				source.rank += baseNamespaceRank
			}
			target.addValue(source, cmp.Or(getAlternateLink(child), text))
		}
		return err
	})
}

func (r *xmlReader) readShipping(target *record) error {
	var entry shippingEntry
	err := r.visitChildren(func(child xml.StartElement) error {
		text, err := r.readText()
		entry.setPart(normalizeName(child.Name.Local), cleanText(text))
		return err
	})
	target.shipping = append(target.shipping, entry)
	return err
}

// visitChildren calls visit for each child of the current element. visit must consume the child.
func (r *xmlReader) visitChildren(visit func(xml.StartElement) error) error {
	for {
		token, err := r.decoder.Token()
		if err != nil {
			return err
		}
		switch element := token.(type) {
		case xml.EndElement:
			return nil
		case xml.StartElement:
			if err := visit(element); err != nil {
				return err
			}
		}
	}
}

// readText consumes the current element, and returns its text with that of nested markup.
func (r *xmlReader) readText() (string, error) {
	var text strings.Builder
	for depth := 1; depth > 0; {
		token, err := r.decoder.Token()
		if err != nil {
			return "", err
		}
		switch content := token.(type) {
		case xml.CharData:
			text.Write(content)
		case xml.StartElement:
			depth++
		case xml.EndElement:
			depth--
		}
	}
	return text.String(), nil
}

// getAlternateLink returns the href of an Atom link to the entry's own page.
func getAlternateLink(element xml.StartElement) string {
	var href string
	for _, attribute := range element.Attr {
		if attribute.Name.Local == "rel" && attribute.Value != "alternate" {
			return ""
		}
		if attribute.Name.Local == "href" {
			href = attribute.Value
		}
	}
	return href
}
